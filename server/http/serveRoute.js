import express from 'express';
import { inQuickLane, transact } from '../database/transact.js';
import { claimAct } from '../sync/acts.js';
import { latestPosition } from '../sync/changeLog.js';
import { writeCursor } from '../sync/cursor.js';
import { authenticate, checkRole, needsBusiness } from './access.js';
import { ApiError } from './errors.js';
import { readInput } from './input.js';
import { phoneClock } from './phoneClock.js';
import { Reply } from './replies.js';

const REPEATED = { repeated: true };

/** The role is read again in the transaction, so that a member who was just removed does nothing more. */
async function enterBusiness(work, { member, user }, { access, lock }) {
    const books = work.booksOf(member.businessId);
    const business = lock ? await books.business({ lock }) : undefined;
    const [current] = await books.sql(
        `SELECT business_id AS "businessId", id, user_id AS "userId", email, role FROM members
        WHERE business_id = $businessId AND user_id = $userId`,
        { userId: user.id },
    );
    checkRole(current, access);
    return { books, business, member: current };
}

/**
 * Serves one route definition:
 * - `route`, `summary`, `status`, and `access` ('public', 'user', 'member' or 'manager')
 * - `body` and `query`: schemas; `parseBody`: middleware in place of the JSON parser; `bodyLimit`
 * - `prepare(call)`: slow work before the transaction; its result reaches `handle` as `prepared`
 * - `handle(call)`: the work, in a transaction. An ApiError that it returns, rather than throws, is
 *   answered after the commit.
 * - `finish(result, call)`: slow work after the commit
 * - `readOnly`: sees one snapshot, as every GET does
 * - `quick`: `handle` runs in the quick lane, with no transaction, and makes its own checks of member and repeats
 * - `actId(body)`: the id under which a repeat is recognised, in place of the Idempotency-Key header
 */
export function serveRoute(app, definition, services) {
    const { route, access, prepare, handle, finish, status = 200, bodyLimit = '100kb' } = definition;
    const [method, path] = route.split(' ');
    const readOnly = definition.readOnly ?? method === 'GET';

    async function doWork(work, call) {
        if (!needsBusiness(access)) return handle({ ...work, ...call });
        const inBusiness = await enterBusiness(work, call, { access, lock: !readOnly });
        const isRepeat = !readOnly && call.actId && !(await claimAct(inBusiness.books, route, call));
        return isRepeat ? REPEATED : handle({ ...work, ...call, ...inBusiness });
    }

    async function answer(request, response) {
        const hangUp = new AbortController();
        response.once('close', () => response.writableFinished || hangUp.abort());
        const call = {
            ...response.locals.caller,
            ...readInput(definition, request),
            services,
            ip: request.ip,
            signal: hangUp.signal,
            fromPhoneClock: response.locals.fromPhoneClock,
        };
        // Only its checked copy is used, and a request may wait a while for a connection.
        request.body = undefined;
        call.prepared = await prepare?.(call);

        const books = needsBusiness(access) && inQuickLane(services, call.member.businessId);
        const result = definition.quick
            ? await handle({ ...call, books })
            : await transact(services, (work) => doWork(work, call), { snapshot: readOnly });
        if (books && !readOnly) response.set('Change-Position', writeCursor(await latestPosition(books)));
        if (result instanceof ApiError) throw result;

        const reply = finish && result !== REPEATED ? await finish(result, call) : result;
        if (reply instanceof Reply) reply.send(response);
        else response.status(status).json(reply ?? {});
    }

    function noteArrival(request, response, next) {
        response.locals.route = route;
        response.locals.fromPhoneClock = phoneClock(request.get('Sent-At'), services.clock());
        next();
    }

    const parseBody = definition.parseBody ?? express.json({ limit: bodyLimit });
    app[method.toLowerCase()](path, noteArrival, authenticate(access, services), parseBody, answer);
}

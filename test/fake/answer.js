import { invalid, Refused } from './refusals.js';

function checkAccess(account, access) {
    if (access === 'public') return;
    if (!account) throw new Refused(401, 'signed_out', 'Sign in to continue.');
    if (access !== 'user' && !account.shop) throw new Refused(403, 'no_business', 'You have no business.');
    if (access === 'manager' && account.role !== access) {
        throw new Refused(403, 'manager_only', 'Only a manager may.');
    }
}

function bodyOf(request, schema) {
    const { data, error } = schema?.safeParse(request.body ?? {}) ?? {};
    if (error) throw invalid(error.issues[0].message);
    return data;
}

/** Express's handler for one route. With `isAct`, the body's `id` tells a repeat. */
export const answering =
    (world, { access = 'member', status = 200, body: schema, isAct, handle }) =>
    async (request, response) => {
        const token = request.get('Authorization')?.replace('Bearer ', '');
        const account = world.sessions.get(token);
        checkAccess(account, access);

        const { params, query, files = [] } = request;
        const { shop, user } = account ?? {};
        const body = bodyOf(request, schema);
        const call = {
            world,
            token,
            account,
            shop,
            userId: user?.id,
            params,
            query,
            body,
            files,
            now: new Date(),
        };
        response.status(status);
        if (request.method === 'GET' || access === 'public' || access === 'user') {
            return response.json((await handle(call)) ?? {});
        }

        const actId = isAct ? body.id : request.get('Idempotency-Key');
        const before = shop.position;
        try {
            const result = shop.acts.has(actId) ? { repeated: true } : handle(call);
            if (actId) shop.acts.add(actId);
            return response.set('Change-Position', shop.position).json(result ?? {});
        } catch (refusal) {
            // A refusal that was noted on a receipt has a position too.
            if (shop.position !== before) response.set('Change-Position', shop.position);
            throw refusal;
        }
    };

export function answerRefusal(error, _request, response, next) {
    if (!(error instanceof Refused)) return next(error);
    return response.status(error.status).json({ error: { code: error.code, message: error.message } });
}

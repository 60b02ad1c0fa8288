import { randomUUID } from 'node:crypto';
import { SIGN_IN_CODE } from '@tallybay/rules';
import dayjs from 'dayjs';
import { transact } from '../database/transact.js';
import { ApiError } from '../http/errors.js';
import { clientOf } from '../http/rateLimits.js';
import { composeMail } from '../mail/composeMail.js';
import { deliver } from '../mail/deliver.js';
import { CODES_PER_ADDRESS, MAILS_PER_CLIENT, WRONG_GUESSES_PER_CLIENT } from './limits.js';
import { hashOf, randomCode, slowHashOf } from './secrets.js';

const codeMail = (code, { heading, instruction }) =>
    composeMail({
        subject: `${code} is your Tallybay code`,
        preview: instruction,
        heading,
        blocks: [
            { text: instruction },
            { code },
            { text: `It works once, for ${SIGN_IN_CODE.minutes} minutes. Do not pass it on to anyone.` },
        ],
        footnote: 'If you did not ask for a code, ignore this mail. Nothing happens without it.',
    });

/** A code that the mail server could not take does not use up the address's share, unless it was guessed at. */
async function takeBack({ database, rateLimits }, email, issued) {
    if (!(await database.sequelize.models.SignInCode.destroy({ where: { ...issued, tries: 0 } }))) return;
    for (const rule of CODES_PER_ADDRESS) await rateLimits.refund(rule, email);
}

/**
 * Mails a new code in place of any earlier one. It never looks whether the address has an account, and it
 * is no job, since the queue would have to hold the code.
 */
export async function sendCode({ services, ip }, email, purpose) {
    await services.rateLimits.spend(MAILS_PER_CLIENT, clientOf(ip));
    for (const rule of CODES_PER_ADDRESS) await services.rateLimits.spend(rule, email);

    const code = randomCode({ alphabet: '0123456789', length: SIGN_IN_CODE.digits });
    const salt = randomUUID();
    const issued = { addressHash: hashOf(email), salt, codeHash: await slowHashOf(code, salt), tries: 0 };
    await transact(services, ({ models, transaction, now }) => {
        const expiresAt = dayjs(now).add(SIGN_IN_CODE.minutes, 'minute').toDate();
        return models.SignInCode.upsert({ ...issued, expiresAt }, { transaction });
    });
    await deliver(services, email, codeMail(code, purpose)).catch(async (failure) => {
        if (failure.code === 'mail_failed') await takeBack(services, email, issued);
        throw failure;
    });
}

const locked = () => new ApiError(429, 'code_locked', 'Too many wrong tries. Ask for a new code.');

/** The row's lock makes parallel tries take turns. A refusal is returned, so that the try is committed. */
async function tryCode({ models, transaction, now }, { email, code }) {
    const issued = await models.SignInCode.findByPk(hashOf(email), { transaction, lock: true });
    if (!issued || issued.expiresAt <= now) {
        return new ApiError(400, 'code_expired', 'That code has expired. Ask for a new one.');
    }
    if (issued.tries >= SIGN_IN_CODE.tries) return locked();
    if (issued.codeHash === (await slowHashOf(code, issued.salt))) {
        await issued.destroy({ transaction });
        return null;
    }
    await issued.update({ tries: issued.tries + 1 }, { transaction });
    const left = SIGN_IN_CODE.tries - issued.tries;
    if (!left) return locked();
    return new ApiError(
        400,
        'code_wrong',
        `That code is not right. ${left} ${left > 1 ? 'tries' : 'try'} left.`,
    );
}

/** Uses up a mailed code and runs `task(work)` in the same transaction, or throws why the code is no good. */
export async function redeemCode({ services, ip }, attempt, task) {
    const { rateLimits } = services;
    const outcome = await rateLimits.guess(WRONG_GUESSES_PER_CLIENT, clientOf(ip), async () => {
        const result = await transact(services, async (work) => (await tryCode(work, attempt)) ?? task(work));
        if (result instanceof ApiError) throw result;
        return result;
    });
    await Promise.all(CODES_PER_ADDRESS.map((rule) => rateLimits.forget(rule, attempt.email)));
    return outcome;
}

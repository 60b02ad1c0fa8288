import { randomInt } from 'node:crypto';
import dayjs from 'dayjs';
import { ApiError } from '../http/errors.js';
import { hashOf, openSession } from './sessions.js';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

export async function issueCode({ models, transaction, now, body: { email } }) {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const expiresAt = dayjs(now).add(CODE_MINUTES, 'minute').toDate();
    await models.SignInCode.upsert(
        { email, codeHash: hashOf(`${email} ${code}`), tries: 0, expiresAt },
        { transaction },
    );
    return code;
}

export async function mailCode(code, { services, body }) {
    const subject = `${code} is your Tallybay code`;
    await services.mailer.sendMail({ to: body.email, subject, text: `${subject}.` });
}

export async function verifyCode(call) {
    const {
        models,
        transaction,
        now,
        body: { email, code },
    } = call;
    const issued = await models.SignInCode.findByPk(email, { transaction, lock: true });
    if (!issued || issued.expiresAt <= now)
        return new ApiError(400, 'code_expired', 'That code has expired. Ask for a new one.');
    if (issued.tries >= CODE_TRIES)
        return new ApiError(429, 'code_locked', 'Too many wrong tries. Ask for a new code.');
    if (issued.codeHash !== hashOf(`${email} ${code}`)) {
        await issued.increment('tries', { transaction });
        return new ApiError(400, 'code_wrong', 'That code is not right. Check the latest e-mail.');
    }
    await issued.destroy({ transaction });
    const user =
        (await models.User.findOne({ where: { email }, transaction })) ??
        (await models.User.create({ email, createdAt: now }, { transaction }));
    return { token: await openSession(call, user) };
}

import { redeemCode, sendCode } from './codes.js';
import { openSession } from './sessions.js';

const TO_SIGN_IN = { heading: 'Your sign-in code', instruction: 'Enter this code in the Tallybay app.' };

export const sendSignInCode = (call) => sendCode(call, call.body.email, TO_SIGN_IN);

/** The first sign-in makes the account. */
export const signIn = (call) =>
    redeemCode(call, call.body, async (work) => {
        const { models, transaction, now } = work;
        const { email } = call.body;
        const user =
            (await models.User.findOne({
                where: { email },
                transaction,
                lock: transaction.LOCK.KEY_SHARE,
            })) ?? (await models.User.create({ email, createdAt: now }, { transaction }));
        return { token: await openSession(work, user) };
    });

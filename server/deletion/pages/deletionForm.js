import { addressSchema, ERASURE, SIGN_IN_CODE, signInCodeSchema } from '@tallybay/rules';
import { z } from 'zod';
import { redeemCode, sendCode } from '../../accounts/codes.js';
import { lockUser } from '../../accounts/users.js';
import { ApiError, invalid } from '../../http/errors.js';
import { consequenceOf, formatDue } from '../mails.js';
import { outlookOf } from '../outlook.js';
import { businessesListing } from '../removeAddress.js';
import { openRequest, withdrawRequest } from '../requests.js';
import { publicPage } from './render.js';

const [addressPage, codePage, outcomePage] = ['address', 'code', 'outcome'].map(publicPage);

const TO_DELETE = {
    heading: 'Your code for deleting your data',
    instruction: 'Enter this code on the “Delete my data” page to show that this address is yours.',
};

const NO_ACCOUNT = {
    title: 'Nothing to delete',
    message: 'Tallybay has no account under this address. If you used another one, try that.',
};

async function askForDeletion(work, user) {
    const request = await openRequest(work, user.id);
    const outlook = await outlookOf(work, request);
    const due = formatDue(request.dueAt, outlook.business?.timeZone);
    const message =
        request.dueAt > work.now
            ? `Your data will be erased on ${due}. Until then you can cancel, here or in the app.`
            : 'Your data is being erased now. A mail will say when it is done.';
    return { title: 'We have your request', message, consequence: consequenceOf(outlook) };
}

async function keepAccount(work, user) {
    const hadRequest = await withdrawRequest(work, user.id);
    return {
        title: hadRequest ? 'Deletion cancelled' : 'Nothing to cancel',
        message: 'Your account stays as it is.',
    };
}

const WISHES = { delete: askForDeletion, cancel: keepAccount };

/** Takes whatever was typed, so that a mistake is answered beside its field and not as JSON. */
export const deletionFormSchema = z.object({
    email: z.string().catch(''),
    code: z.string().catch(''),
    wish: z.enum(Object.keys(WISHES)).optional().describe('Left out, a code is mailed'),
});

function checked(schema, form) {
    const { data, error } = schema.safeParse(form);
    if (error) throw invalid(error.issues[0].message);
    return data;
}

const pageValues = ({ services: { settings }, body }) => ({
    title: 'Delete my data',
    ...ERASURE,
    email: body?.email,
    minutes: SIGN_IN_CODE.minutes,
    grace:
        settings.deletionGraceDays &&
        new Intl.RelativeTimeFormat('en-GB').format(settings.deletionGraceDays, 'day'),
});

export const showDeletionForm = (call) => addressPage(pageValues(call));

async function mailCode(call) {
    await sendCode(call, checked(addressSchema, call.body).email, TO_DELETE);
    return codePage(pageValues(call));
}

/** Someone who only gets reports has no account, so one is made for the erasure to work on. */
async function accountFor(work, email, wish) {
    const { models, transaction, now } = work;
    const user = await lockUser(work, { email });
    const isOnlyListed = !user && wish === 'delete' && (await businessesListing(work, email)).length > 0;
    return isOnlyListed ? models.User.create({ email, createdAt: now }, { transaction }) : user;
}

async function carryOutWish(call) {
    const attempt = checked(signInCodeSchema, call.body);
    const outcome = await redeemCode(call, attempt, async (work) => {
        const user = await accountFor(work, attempt.email, call.body.wish);
        return user ? WISHES[call.body.wish](work, user) : NO_ACCOUNT;
    });
    return outcomePage(outcome);
}

/** The page needs no script, cookie or session: the mailed code is the proof, and is used up by the wish. */
export function answerDeletionForm(call) {
    const [step, samePage] = call.body.wish ? [carryOutWish, codePage] : [mailCode, addressPage];
    return step(call).catch((refusal) => {
        if (!(refusal instanceof ApiError)) throw refusal;
        return samePage({ ...pageValues(call), problem: refusal.message }, refusal.status);
    });
}

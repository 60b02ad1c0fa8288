import { formatInviteCode, INVITE_CODE } from '@tallybay/rules';
import { MAILS_PER_CLIENT, WRONG_GUESSES_PER_CLIENT } from '../accounts/limits.js';
import { randomCode } from '../accounts/secrets.js';
import { ApiError } from '../http/errors.js';
import { clientOf, DAY, MINUTE } from '../http/rateLimits.js';
import { composeMail } from '../mail/composeMail.js';
import { deliver } from '../mail/deliver.js';
import { updateBusiness } from './details.js';

const WRONG_GUESSES_PER_USER = {
    name: 'invite-guesses',
    points: 10,
    seconds: 15 * MINUTE,
    wrongCodes: ['invite_unknown'],
    message: 'Too many wrong invite codes. Try again {when}.',
};
const INVITATIONS_PER_BUSINESS = {
    name: 'invitations',
    points: 100,
    seconds: DAY,
    message: 'That is all the invitations for one day. Share the code instead, or try again {when}.',
};
const INVITATIONS_PER_ADDRESS = {
    name: 'invited',
    points: 3,
    seconds: DAY,
    message: 'That address has had three invitations today. Share the code instead.',
};

export const newInviteCode = () => randomCode(INVITE_CODE);

export const replaceInviteCode = (call) => updateBusiness(call, { inviteCode: newInviteCode() });

export const unknownInvite = () =>
    new ApiError(
        404,
        'invite_unknown',
        'No business has that invite code. Ask your manager for the latest one.',
    );

/** The Business that an invite code opens. Only wrong codes count towards the limits. */
export const findInvited = ({ services: { rateLimits, database }, user, ip, body: { inviteCode } }) =>
    rateLimits.guess(WRONG_GUESSES_PER_USER, user.id, () =>
        rateLimits.guess(WRONG_GUESSES_PER_CLIENT, clientOf(ip), async () => {
            const business = await database.sequelize.models.Business.findOne({ where: { inviteCode } });
            if (!business) throw unknownInvite();
            return business;
        }),
    );

const invitationMail = ({ name, inviteCode }, sender) =>
    composeMail({
        subject: `Join ${name} on Tallybay`,
        preview: 'Your invite code is inside.',
        heading: `Join ${name}`,
        blocks: [
            { text: `${sender} invites you to check deliveries with Tallybay. This is your invite code:` },
            { code: formatInviteCode(inviteCode) },
            {
                steps: [
                    'Open the Tallybay app on your phone.',
                    'Sign in with your e-mail address.',
                    'Choose “Join a business” and enter the code.',
                ],
            },
        ],
        footnote:
            'If you do not know the sender, ignore this mail. Your address has not been added to any list.',
    });

/** Sent at once and not as a job, so that the address of someone who may never join is not stored. */
export async function mailInvitation(business, { services, user, ip, body: { email } }) {
    await services.rateLimits.spend(INVITATIONS_PER_BUSINESS, business.id);
    await services.rateLimits.spend(MAILS_PER_CLIENT, clientOf(ip));
    await services.rateLimits.spend(INVITATIONS_PER_ADDRESS, email);
    const mail = { ...invitationMail(business, user.email), replyTo: user.email };
    await deliver(services, email, mail).catch(async (failure) => {
        if (failure.code === 'mail_failed') await services.rateLimits.refund(INVITATIONS_PER_ADDRESS, email);
        throw failure;
    });
}

import { addressSchema, signInCodeSchema } from '@tallybay/rules';
import { showProfile } from './profile.js';
import { closeOtherSessions, closeSession } from './sessions.js';
import { sendSignInCode, signIn } from './signIn.js';

/** For work that opens transactions of its own, so that none is held while it counts tries or sends mail. */
export const onItsOwn = (work) => ({ prepare: work, handle: ({ prepared }) => prepared });

export const accountRoutes = [
    {
        route: 'POST /auth/code',
        summary: 'Mails a sign-in code.',
        access: 'public',
        body: addressSchema,
        ...onItsOwn(sendSignInCode),
    },
    {
        route: 'POST /auth/verify',
        summary: 'Exchanges the code for `{token}`.',
        access: 'public',
        body: signInCodeSchema,
        ...onItsOwn(signIn),
    },
    { route: 'POST /auth/sign-out', summary: 'Revokes the token.', access: 'user', handle: closeSession },
    {
        route: 'POST /auth/sign-out-elsewhere',
        summary: 'Revokes the caller’s other tokens, and answers how many as `{closed}`.',
        access: 'user',
        handle: closeOtherSessions,
    },
    {
        route: 'GET /me',
        summary: 'The caller, their role, business, colleagues and open DeletionRequest.',
        access: 'user',
        handle: showProfile,
    },
];

import { signInCodeSchema, signInSchema } from '@tallybay/rules';
import { showProfile } from './profile.js';
import { closeSession } from './sessions.js';
import { issueCode, mailCode, verifyCode } from './signIn.js';

export const accountRoutes = [
    {
        route: 'POST /auth/code',
        summary: 'Mails a sign-in code.',
        access: 'public',
        body: signInSchema,
        handle: issueCode,
        finish: mailCode,
    },
    {
        route: 'POST /auth/verify',
        summary: 'Exchanges the code for `{token}`.',
        access: 'public',
        body: signInCodeSchema,
        handle: verifyCode,
    },
    { route: 'POST /auth/sign-out', summary: 'Revokes the token.', access: 'user', handle: closeSession },
    {
        route: 'GET /me',
        summary: 'The caller, their role, business and colleagues.',
        access: 'user',
        handle: showProfile,
    },
];

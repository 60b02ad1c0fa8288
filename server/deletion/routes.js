import { successorSchema } from '@tallybay/rules';
import express from 'express';
import { onItsOwn } from '../accounts/routes.js';
import { HOUR } from '../http/rateLimits.js';
import { exportData } from './exportData.js';
import { DELETION_PAGE } from './mails.js';
import { answerDeletionForm, deletionFormSchema, showDeletionForm } from './pages/deletionForm.js';
import { showPrivacyNotice } from './pages/render.js';
import { cancelDeletion, requestDeletion, showErasure } from './requests.js';

const perUser = (name, points) => {
    const rule = {
        name,
        points,
        seconds: HOUR,
        message: 'You have asked for that too often. Try again {when}.',
    };
    return ({ services, user }) => services.rateLimits.spend(rule, user.id);
};

export const deletionRoutes = [
    {
        route: 'GET /me/data',
        summary: 'All that is stored about the caller, as a JSON file.',
        access: 'user',
        prepare: perUser('downloads', 10),
        handle: exportData,
    },
    {
        route: 'POST /me/deletion-request',
        summary: 'Opens a DeletionRequest, or answers the one that is open.',
        access: 'user',
        status: 201,
        body: successorSchema,
        prepare: perUser('deletion-requests', 20),
        handle: requestDeletion,
    },
    {
        route: 'DELETE /me/deletion-request',
        summary: 'Cancels the open DeletionRequest.',
        access: 'user',
        handle: cancelDeletion,
    },
    {
        route: 'GET /erasures/:id',
        summary:
            'Whether the user with this id was `{erased}`, for a phone that holds a copy but no session.',
        access: 'public',
        handle: showErasure,
    },
    {
        route: 'GET /privacy',
        summary: 'The privacy notice, as a page.',
        access: 'public',
        handle: showPrivacyNotice,
    },
    {
        route: `GET ${DELETION_PAGE}`,
        summary: 'A page for asking for deletion, or cancelling it, without the app.',
        access: 'public',
        handle: showDeletionForm,
    },
    {
        route: `POST ${DELETION_PAGE}`,
        summary: 'Takes that page’s form, and answers its next page.',
        access: 'public',
        parseBody: express.urlencoded({ limit: '10kb' }),
        body: deletionFormSchema,
        ...onItsOwn(answerDeletionForm),
    },
];

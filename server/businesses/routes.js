import { businessSchema, inviteSchema } from '@tallybay/rules';
import { foundBusiness, joinBusiness } from './founding.js';

export const businessRoutes = [
    {
        route: 'POST /businesses',
        summary: 'Creates a Business with the caller as its manager.',
        access: 'user',
        status: 201,
        body: businessSchema,
        handle: foundBusiness,
    },
    {
        route: 'POST /businesses/join',
        summary: 'Joins a Business as a receiver.',
        access: 'user',
        body: inviteSchema,
        handle: joinBusiness,
    },
];

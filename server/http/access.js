import { findSession } from '../accounts/sessions.js';
import { ApiError } from './errors.js';

/** Who may call a route: anyone, any signed-in user, a member of a business, or its manager. */
export const needsBusiness = (access) => access === 'member' || access === 'manager';

export function checkRole(member, access) {
    if (!needsBusiness(access)) return;
    if (!member) throw new ApiError(403, 'no_business', 'You are not a member of a business.');
    if (access === 'manager' && member.role !== 'manager') {
        throw new ApiError(403, 'manager_only', 'Only a manager has permission to do this.');
    }
}

/** Runs before the body is read, so that a stranger cannot make the server take an upload. */
export const authenticate = (access, services) => async (request, response, next) => {
    if (access !== 'public') {
        const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
        const caller = token && (await findSession(services, token));
        if (!caller) throw new ApiError(401, 'signed_out', 'Sign in to continue.');
        const meant = request.get('Business-Id');
        checkRole(!meant || meant === caller.member?.businessId ? caller.member : null, access);
        response.locals.caller = caller;
    }
    next();
};

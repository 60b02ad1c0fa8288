import { answerOf } from './apiClient.js';

export const foundBusiness = (api, details) => api.post('/businesses', details);

export const previewInvite = (api, inviteCode) =>
    answerOf(api.post('/businesses/invite-preview', { inviteCode }));

export const joinBusiness = (api, inviteCode) => api.post('/businesses/join', { inviteCode });

export const editBusiness = (api, fields) => api.patch('/business', fields);

export const replaceInviteCode = (api) => api.post('/business/invite-code');

export const mailInvitation = (api, email) => api.post('/business/invitations', { email });

export const leaveBusiness = (api, successorId) => api.post('/business/leave', { successorId });

export const changeRole = (api, { id, role }) => api.patch(`/members/${id}`, { role });

export const removeMember = (api, id) => api.delete(`/members/${id}`);

import { answerOf } from './apiClient.js';

// Years of scans take a while to gather and to arrive.
const DOWNLOAD_TIMEOUT_MS = 120_000;

export const askForCode = (api, email) => api.post('/auth/code', { email });

export const redeemCode = (api, attempt) => answerOf(api.post('/auth/verify', attempt));

export const fetchProfile = (api) => answerOf(api.get('/me'));

export const revokeSession = (api) => api.post('/auth/sign-out');

export const revokeOtherSessions = (api) => answerOf(api.post('/auth/sign-out-elsewhere'));

export const fetchOwnData = async (api) =>
    new Uint8Array(
        await answerOf(api.get('/me/data', { responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS })),
    );

export const requestDeletion = (api, successorId) =>
    answerOf(api.post('/me/deletion-request', { successorId }));

export const cancelDeletion = (api) => api.delete('/me/deletion-request');

export const wasErased = async (api, userId) => (await answerOf(api.get(`/erasures/${userId}`))).erased;

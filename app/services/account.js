import { answerOf } from './apiClient.js';

export const fetchProfile = (api) => answerOf(api.get('/me'));

export const revokeSession = (api) => api.post('/auth/sign-out');

import { answerOf } from './apiClient.js';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export const previewImport = (api, bytes) =>
    answerOf(
        api.post('/product-imports', bytes, {
            headers: { 'Content-Type': 'text/csv' },
            timeout: UPLOAD_TIMEOUT_MS,
        }),
    );

export const confirmImport = (api, id) => answerOf(api.post(`/product-imports/${id}/confirm`));

export const fetchImport = (api, id) => answerOf(api.get(`/product-imports/${id}`));

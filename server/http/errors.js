import { ConnectionError } from 'sequelize';

/** A refusal that the caller can act on. Its message is shown to the user. */
export class ApiError extends Error {
    constructor(status, code, message, headers = {}) {
        super(message);
        Object.assign(this, { status, code, headers });
    }
}

export const notFound = (what) => new ApiError(404, 'not_found', `That ${what} does not exist.`);

export const invalid = (message) => new ApiError(400, 'invalid_input', message);

export const conflict = (code, message) => new ApiError(409, code, message);

// Connection faults, shutdowns, too many clients, deadlocks and failed serialisations all pass.
const PASSING_FAULT = /^(08|57P|53|40|ECONN|EPIPE|ETIMEDOUT)/;

const isPassing = (error) =>
    error instanceof ConnectionError ||
    PASSING_FAULT.test((error.parent ?? error).code) ||
    /Connection terminated|not queryable/.test(error.message);

function asApiError(error) {
    if (error instanceof ApiError) return error;
    if (error.type === 'entity.too.large') return new ApiError(413, 'too_large', 'The request is too large.');
    if (error.type === 'entity.parse.failed') return invalid('The request is not valid JSON.');
    if (error.status >= 400 && error.status < 500) {
        return new ApiError(error.status, 'invalid_input', 'The request could not be read.');
    }
    if (isPassing(error)) {
        return new ApiError(503, 'unavailable', 'The server is busy. Try again in a moment.');
    }
    return new ApiError(500, 'server_fault', 'Something went wrong on the server.');
}

export const answerErrors = (log) => (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, headers } = asApiError(error);
    if (status >= 500) log.error({ err: error, route: response.locals.route }, 'request failed');
    return response.status(status).set(headers).json({ error: { code, message } });
};

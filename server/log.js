import pino from 'pino';

/** An error's message can quote an address or a line of an invoice, so only its kind and place are kept. */
const withoutContent = (error) =>
    error && {
        type: error.name,
        code: (error.parent ?? error).code,
        constraint: error.parent?.constraint,
        stack: error.stack?.replace(error.message, '').match(/(?<=^\s+at ).+/gm),
    };

export const createLog = (level, destination) =>
    pino({ level, serializers: { err: withoutContent } }, destination);

const ERROR_CLASS = /^[A-Za-z]{0,40}Error$/;
const LIBRARY_CODE = /^ERR_[A-Z_]{1,60}$/;
const FRAME =
    /^ +at (?:(?:async |new )?([\w$.<>?]+) \()?(?:.*[/ ])?([\w.-]+\.(?:bundle|jsbundle|js)):(\d+):(\d+)\)?$/;
const LONGEST_FRAME = 400;

const matching = (pattern, value) => (typeof value === 'string' && pattern.test(value) ? value : null);

function framesOf({ stack, message }) {
    if (typeof stack !== 'string') return [];
    // A stack begins with the message, whose own lines could pass for frames.
    const linesOfMessage = String(message).split('\n').length;
    return stack
        .split('\n')
        .slice(linesOfMessage)
        .map((line) => line.length <= LONGEST_FRAME && FRAME.exec(line))
        .filter(Boolean)
        .map(([, name = 'anonymous', file, line, column]) => `    at ${name} (${file}:${line}:${column})`);
}

/**
 * A copy of anything thrown that keeps only its class, a library's error code and the places in the
 * code. No filter can tell a product's name from other words, so the whole message goes.
 */
export function withoutContent(thrown) {
    const name = matching(ERROR_CLASS, thrown?.name) ?? 'Error';
    const code = matching(LIBRARY_CODE, thrown?.code);
    const error = new Error(code ? `${name} ${code}` : name);
    error.stack = [`Error: ${error.message}`, ...framesOf(thrown ?? {})].join('\n');
    return error;
}

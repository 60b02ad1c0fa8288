import { idField } from '@tallybay/rules';
import { invalid, notFound } from './errors.js';

export function parse(schema, input) {
    if (!schema) return undefined;
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return data;
    const [{ path, message }] = error.issues;
    throw invalid(path.length ? `${message} (${path.join('.')})` : message);
}

/** A path's `:id` and `:somethingId` are UUIDs; anything else there names nothing that exists. */
function parseParams(params) {
    const entries = Object.entries(params).map(([name, value]) => {
        const parsed = /^id$|Id$/.test(name) ? idField.safeParse(value).data : value;
        if (!parsed) throw notFound('record');
        return [name, parsed];
    });
    return Object.fromEntries(entries);
}

export function readInput(definition, request) {
    const body = parse(definition.body, request.body);
    const repeatKey = request.get('Idempotency-Key');
    return {
        params: parseParams(request.params),
        query: parse(definition.query, request.query),
        body,
        files: request.files ?? [],
        actId: definition.actId?.(body) ?? (repeatKey && parse(idField, repeatKey)),
    };
}

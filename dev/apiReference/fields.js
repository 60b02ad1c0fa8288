import { z } from 'zod';

const FORMATS = { uuid: 'UUID', 'date-time': 'ISO time', date: 'YYYY-MM-DD', email: 'e-mail address' };

const isStated = (bound) => bound != null && Math.abs(bound) < 2 ** 30;

function typeOf(field) {
    if (field.anyOf) return field.anyOf.map(typeOf).join(' or ');
    if (field.enum) return field.enum.map((value) => `\`${value}\``).join(', ');
    if (FORMATS[field.format]) return FORMATS[field.format];
    const most = field.maxLength ?? field.maxItems ?? field.maximum;
    const name = field.items
        ? `list of ${typeOf(field.items)}`
        : [field.type ?? 'string'].flat().join(' or ');
    return [name, isStated(field.minimum) && `from ${field.minimum}`, isStated(most) && `up to ${most}`]
        .filter(Boolean)
        .join(' ');
}

function rowsOf({ properties = {}, required = [] }, path = '') {
    return Object.entries(properties).flatMap(([name, field]) => [
        `| \`${path}${name}\`${required.includes(name) ? ' *' : ''} | ${typeOf(field)} | ${field.description ?? ''} |`,
        ...(field.items ? rowsOf(field.items, `${path}${name}[].`) : rowsOf(field, `${path}${name}.`)),
    ]);
}

/** A list is checked for its length first and only then for its items, which are in its second half. */
function showItems({ zodSchema, jsonSchema }) {
    if (zodSchema instanceof z.ZodPipe && zodSchema.out instanceof z.ZodArray) {
        jsonSchema.items = describe(zodSchema.out).items;
    }
}

const describe = (schema) =>
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any', override: showItems });

/** A schema's fields as a Markdown table, or nothing if it has none. */
export function fieldTable(place, schema) {
    const rows = schema ? rowsOf(describe(schema)) : [];
    return rows.length ? [[`| ${place} | Type | Meaning |`, '| --- | --- | --- |', ...rows].join('\n')] : [];
}

import { z } from 'zod';

const POSITION = String.raw`\d{1,15}\.\d{1,10}`;
const UUID = String.raw`[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}`;

/**
 * A cursor is a position in the change log and, until a phone has its first full copy, the `stage`
 * of that copy and the id it goes on `after`.
 */
export const writeCursor = ({ seq, mark, stage, after }) =>
    [seq, mark, stage, after].filter((part) => part != null).join('.');

function readCursor(text) {
    const [seq, mark, stage, after] = text.split('.');
    return { seq: Number(seq), mark: Number(mark), stage: stage && Number(stage), after };
}

export const pullSchema = z.object({
    since: z
        .string()
        .regex(new RegExp(String.raw`^(0|${POSITION}(\.\d(\.${UUID})?)?)?$`), 'Not a cursor from this server')
        .transform((text) => (text.includes('.') ? readCursor(text) : undefined))
        .optional()
        .describe('The `cursor` of the last answer; empty for a first copy'),
    acknowledged: z
        .string()
        .regex(new RegExp(`^${POSITION}(,${POSITION}){0,49}$`), 'Not a list of positions')
        .transform((text) => text.split(',').map(readCursor))
        .optional()
        .describe('`Change-Position` values of the caller’s writes, to check that the server still has them'),
    wait: z.coerce.number().min(0).max(25).optional().describe('Seconds to wait for a change'),
    history: z.enum(['all', 'recent']).default('all').describe('Which closed receipts a first copy brings'),
});

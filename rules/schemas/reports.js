import { z } from 'zod';
import { emailField, idField, notAnAddress } from './fields.js';

const MOST_RECIPIENTS = 25;

export const reportFieldsSchema = z.object({
    recipients: z
        .array(z.string('Must be text').max(320), 'Add at least one e-mail address')
        .min(1, 'Add at least one e-mail address')
        .max(MOST_RECIPIENTS, `A report goes to at most ${MOST_RECIPIENTS} addresses`)
        .pipe(
            z.array(
                z.string().refine((address) => emailField.safeParse(address).success, {
                    error: ({ input }) => notAnAddress(input),
                }),
            ),
        )
        .transform((addresses) => [...new Set(addresses.map((address) => emailField.parse(address)))]),
    supplierEmail: emailField.optional().describe('Remembered for the supplier, if it has no address yet'),
});

export const reportSchema = reportFieldsSchema.extend({ id: idField });

/** The periods that end today: `count` of `unit`, charted by `step`. */
export const ROLLING_PERIODS = {
    '7-days': { count: 7, unit: 'day', step: 'day' },
    '30-days': { count: 30, unit: 'day', step: 'day' },
    '90-days': { count: 90, unit: 'day', step: 'week' },
    '12-months': { count: 12, unit: 'month', step: 'month' },
};

const ROLLING = Object.keys(ROLLING_PERIODS);

export const periodSchema = z.object({
    period: z
        .string()
        .refine(
            (period) => ROLLING.includes(period) || /^2\d{3}(-(0[1-9]|1[0-2]))?$/.test(period),
            `A period is ${ROLLING.join(', ')}, a month such as 2026-12 or a year`,
        )
        .default('30-days'),
});

export const exportSchema = z.object({
    decimalMark: z
        .enum(['.', ','])
        .default('.')
        .describe('With a comma, columns are set apart by semicolons'),
});

export const periodExportSchema = periodSchema.extend(exportSchema.shape);

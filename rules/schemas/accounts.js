import { z } from 'zod';
import { MOST_MANAGEMENT_EMAILS, plainInviteCode } from '../accounts.js';
import { LIMITS } from '../limits.js';
import { blankAsNull, emailField, idField, requiredText, textField } from './fields.js';

export const addressSchema = z.object({ email: emailField });

export const signInCodeSchema = addressSchema.extend({
    code: z
        .string('Enter the six digits')
        .overwrite((code) => code.replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
        .regex(/^\d{6}$/, 'Enter the six digits'),
});

const countryField = z
    .string('Choose a country')
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'A country is two letters, such as GR');

export const businessSchema = z.object({
    name: requiredText(LIMITS.nameLength, 'Enter the name of your business'),
    vatNumber: requiredText(LIMITS.vatLength, 'Enter your VAT number'),
    country: blankAsNull(countryField).optional(),
    timeZone: textField(64).optional().describe('An IANA name, such as Europe/Athens'),
    isVatConfirmed: z.boolean().optional().describe('Keeps a VAT number that fails its country’s check'),
});

export const businessEditSchema = businessSchema
    .extend({
        managementEmails: z
            .array(emailField)
            .overwrite((addresses) => [...new Set(addresses)])
            .max(MOST_MANAGEMENT_EMAILS, `Use at most ${MOST_MANAGEMENT_EMAILS} management e-mails`),
    })
    .partial();

export const inviteSchema = z.object({
    inviteCode: z
        .string('Enter the invite code')
        .overwrite(plainInviteCode)
        .regex(/^[A-Z\d]{8}$/, 'An invite code has eight letters and digits'),
});

export const roleSchema = z.object({ role: z.enum(['manager', 'receiver'], 'Choose manager or receiver') });

export const successorSchema = z.object({
    successorId: idField.nullish().describe('The Member who takes over from the last manager'),
});

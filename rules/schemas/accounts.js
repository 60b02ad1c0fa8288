import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { emailField, requiredText } from './fields.js';

const withoutSpacing = (text) => text.replace(/[\s-]/g, '');

export const signInSchema = z.object({ email: emailField });

export const signInCodeSchema = signInSchema.extend({
    code: z
        .string('Enter the six digits')
        .overwrite(withoutSpacing)
        .regex(/^\d{6}$/, 'Enter the six digits'),
});

export const businessSchema = z.object({
    name: requiredText(LIMITS.nameLength, 'Enter the name of your business'),
    vatNumber: requiredText(LIMITS.vatLength, 'Enter your VAT number'),
});

export const inviteSchema = z.object({
    inviteCode: z
        .string('Enter the invite code')
        .overwrite(withoutSpacing)
        .toUpperCase()
        .regex(/^[A-Z\d]{8}$/, 'An invite code has eight letters and digits'),
});

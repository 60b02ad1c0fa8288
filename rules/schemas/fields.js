import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { formatQuantity, fromThousandths, toThousandths } from '../quantity.js';
import { tidyText, withoutUnseen } from '../text.js';
import { recogniseUnit } from '../units.js';

export const idField = z.guid('Not a valid id').toLowerCase();

export const momentField = z.iso.datetime({ offset: true, error: 'Not a valid date and time' });

export const dayField = z.iso.date('Not a valid date').refine((day) => day >= '1900', 'Not a valid date');

/** One line of text with its stray spaces and control characters gone. */
export const textField = (most) =>
    z.string('Must be text').overwrite(tidyText).max(most, `Use at most ${most} characters`);

export const requiredText = (most, whenEmpty) =>
    z.string(whenEmpty).overwrite(tidyText).min(1, whenEmpty).max(most, `Use at most ${most} characters`);

/** Lets a field be left blank, which reads as null. */
export const blankAsNull = (field) =>
    z.preprocess((value) => (typeof value === 'string' && !tidyText(value) ? null : value), field.nullable());

/** Text that is never null: a missing value reads as the empty string. */
export const textOrEmpty = (most) => z.preprocess((value) => value ?? '', textField(most));

/** An address without what a keyboard or a paste puts in and around it. */
const plainAddress = (text) =>
    tidyText(withoutUnseen(text))
        .replace(/[.,;]$/, '')
        .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
        .replace(/^mailto:/i, '')
        .replace(/’/g, "'")
        .toLowerCase();

/** Names a letter that no address may hold, since a Greek “ο” among Latin letters cannot be seen. */
function foreignLetterProblem(text) {
    const [letter] = /[^ -~]/u.exec(plainAddress(text)) ?? [];
    return letter && text.includes('@')
        ? `Write the address in plain Latin letters, without “${letter}”`
        : null;
}

export const emailField = z
    .string('Enter an e-mail address')
    .overwrite(plainAddress)
    .min(1, { error: 'Enter an e-mail address', abort: true })
    .max(254, { error: 'That e-mail address is too long', abort: true })
    .check(
        z.email({
            error: ({ input }) =>
                foreignLetterProblem(input) ?? 'Enter an e-mail address such as name@shop.com',
        }),
    );

/** Why an entry in a list of addresses is refused. */
export const notAnAddress = (text) =>
    [`“${text}” is not an e-mail address`, foreignLetterProblem(text)].filter(Boolean).join('. ');

export const unitField = textField(16).overwrite((unit) => recogniseUnit(unit) ?? (unit || 'pcs'));

const isThousandths = (quantity) => Math.abs(quantity * 1000 - toThousandths(quantity)) < 1e-4;

/** A quantity or a change of one, exact to a thousandth. */
export const amountField = z
    .number('Must be a number')
    .min(-LIMITS.quantity)
    .max(LIMITS.quantity, `The most is ${formatQuantity(LIMITS.quantity)}`)
    .refine(isThousandths, 'Use at most three decimals')
    .overwrite((quantity) => fromThousandths(toThousandths(quantity)));

const { min, max } = LIMITS.piecesPerBox;
const BOX_RANGE = `Enter a whole number from ${min} to ${max}`;

export const piecesPerBoxField = z.int(BOX_RANGE).min(min, BOX_RANGE).max(max, BOX_RANGE);

/** A scan as it came, separators included, less what a database cannot hold. */
export const scanField = z
    .string('Must be text')
    .max(LIMITS.scanLength, `A barcode has at most ${LIMITS.scanLength} characters`)
    .overwrite((text) => text.replace(/[\0\p{Cs}]/gu, '').trim());

export const barcodeField = scanField.min(1, 'Enter a barcode');

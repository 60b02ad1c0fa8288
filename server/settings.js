import { z } from 'zod';

export class SettingError extends Error {}

const wholeNumber = (least, most) => {
    const error = `must be a whole number from ${least} to ${most}`;
    return z.coerce.number(error).int(error).min(least, error).max(most, error);
};

const address = (protocol, example) =>
    z.url({ protocol, error: `must be set to an address like ${example}` });

function isEncoded(url) {
    try {
        return Boolean(decodeURIComponent(url));
    } catch {
        return false;
    }
}

const oneOf = (values) => z.enum(values, `must be one of ${values.join(', ')}`).default(values[0]);

const SENDER = 'must be set to a sender like "Tallybay <receipts@example.com>"';

const environmentSchema = z.object({
    DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@localhost:5432/tallybay').refine(
        isEncoded,
        'must have each % in its password written as %25',
    ),
    DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com:465'),
    MAIL_FROM: z.string(SENDER).regex(/^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/, SENDER),
    PORT: wholeNumber(0, 65535).default(3000),
    HOST: z.string().optional(),
    PUBLIC_URL: address(/^https?$/, 'https://tallybay.example.com').optional(),
    DELETION_GRACE_DAYS: wholeNumber(0, 90).default(7),
    ROLE: oneOf(['all', 'api', 'worker']),
    TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
    INVOICE_QR_HOSTS: z
        .string()
        .transform((list) =>
            list
                .toLowerCase()
                .split(/[\s,]+/)
                .filter(Boolean),
        )
        .pipe(z.array(z.hostname('must be host names set apart by commas')))
        .default([]),
    LOG_LEVEL: oneOf(['info', 'debug', 'warn', 'error', 'silent']),
});

/** The server's settings from its environment. Throws one line that names the first wrong one. */
export function readSettings(environment) {
    const given = Object.entries(environment)
        .map(([name, value]) => [name, value?.trim()])
        .filter(([, value]) => value);
    const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
    if (error) throw new SettingError(`${error.issues[0].path[0]} ${error.issues[0].message}`);
    return {
        databaseUrl: data.DATABASE_URL,
        databasePoolSize: data.DATABASE_POOL_SIZE,
        smtpUrl: data.SMTP_URL,
        mailFrom: data.MAIL_FROM,
        port: data.PORT,
        host: data.HOST,
        publicUrl: data.PUBLIC_URL?.replace(/\/$/, ''),
        deletionGraceDays: data.DELETION_GRACE_DAYS,
        role: data.ROLE,
        trustedProxies: data.TRUSTED_PROXIES,
        invoiceQrHosts: data.INVOICE_QR_HOSTS,
        logLevel: data.LOG_LEVEL,
    };
}

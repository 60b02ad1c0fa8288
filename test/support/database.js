import { randomUUID } from 'node:crypto';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

const urlOf = (name) => Object.assign(new URL(SERVER_URL), { pathname: `/${name}` }).href;

/** Runs one statement on a connection of its own and gives its rows. */
export async function query(url, text, values) {
    const client = new pg.Client(url);
    await client.connect().catch((cause) => {
        throw new Error('The tests need PostgreSQL. Set DATABASE_URL to a user who may create databases.', {
            cause,
        });
    });
    try {
        return (await client.query(text, values)).rows;
    } finally {
        await client.end();
    }
}

export const administer = (text, values) => query(urlOf('postgres'), text, values);

/** An empty throw-away database on the server that DATABASE_URL names. */
export async function createDatabase(options = '') {
    const name = `tallybay_test_${randomUUID().replaceAll('-', '')}`;
    await administer(`CREATE DATABASE ${name} ${options}`);
    return { name, url: urlOf(name), drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}

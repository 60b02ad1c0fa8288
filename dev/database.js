import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';
const LOCAL_SERVER = 'postgres://postgres:postgres@localhost:5432';

/** An address that names only a server gets a database, or the demo would fill the user's own. */
export const developmentDatabase = ({ DATABASE_URL }) =>
    (DATABASE_URL || LOCAL_SERVER).replace(/^(\w+:\/\/[^/?]*)\/?(?=\?|$)/, '$1/tallybay_dev');

export async function queryOnce(connectionString, sql, values) {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
    try {
        await client.connect();
        return await client.query(sql, values);
    } finally {
        await client.end();
    }
}

async function createIfMissing(databaseUrl) {
    const server = new URL(databaseUrl);
    const name = decodeURIComponent(server.pathname.slice(1));
    server.pathname = '/postgres';
    try {
        await queryOnce(databaseUrl, 'SELECT 1');
    } catch (error) {
        if (error.code !== NO_SUCH_DATABASE) throw error;
        await queryOnce(server.href, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    }
}

/** Creates the development database if it is missing, or says what to set. */
export async function ensureDatabase(databaseUrl) {
    try {
        await createIfMissing(databaseUrl);
    } catch (cause) {
        throw new Error(
            `Cannot use PostgreSQL (${cause.message || cause.code}). Start it, or set DATABASE_URL to ` +
                'postgres://USER:PASSWORD@HOST:5432/tallybay_dev with a user who may create databases.',
            { cause },
        );
    }
}

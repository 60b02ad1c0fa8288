import pg from 'pg';
import { Sequelize } from 'sequelize';
import { defineModels } from '../models/index.js';
import { openQuickLane } from './quickLane.js';

const CONNECT_TIMEOUT_MS = 10_000;

/** Sequelize and the quick lane for our own tables, and a plain pool for the libraries that bring their own SQL. */
export function connectDatabase({ databaseUrl, databasePoolSize }, log) {
    const options = { connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
    const sequelize = new Sequelize(databaseUrl, {
        logging: false,
        dialectOptions: options,
        pool: { max: databasePoolSize, acquire: CONNECT_TIMEOUT_MS },
    });
    defineModels(sequelize);

    const noteLoss = (error) => log.warn({ err: error }, 'lost a database connection');
    const plain = { ...options, connectionString: databaseUrl };
    const pool = new pg.Pool({ ...plain, max: 6 });
    const quickLane = openQuickLane({ ...plain, max: databasePoolSize });
    for (const each of [pool, quickLane.pool]) {
        each.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));
    }

    return {
        sequelize,
        quickLane,
        pool,

        /** A connection outside the pools, for what lasts as long as a session: LISTEN and locks. */
        async holdConnection() {
            const client = new pg.Client(plain).on('error', noteLoss);
            const lost = new Promise((resolve) => client.once('end', resolve));
            await client.connect();
            return { client, lost };
        },

        close: () => Promise.all([sequelize.close(), quickLane.pool.end(), pool.end()]),
    };
}

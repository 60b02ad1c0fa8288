import zones from 'countries-and-timezones';

const UNKNOWN_TO_POSTGRES = '22023';

async function isUsable({ pool }, timeZone) {
    try {
        new Intl.DateTimeFormat('en-GB', { timeZone });
        await pool.query('SELECT now() AT TIME ZONE $1', [timeZone]);
        return true;
    } catch (error) {
        if (error instanceof RangeError || error.code === UNKNOWN_TO_POSTGRES) return false;
        throw error;
    }
}

/**
 * The request's time zone under a name that both Node and PostgreSQL know, or null. Phones still give old
 * names such as Asia/Calcutta, which newer systems lack.
 */
export async function usableTimeZone({ services, body: { timeZone } }) {
    const { name, aliasOf } = (timeZone && zones.getTimezone(timeZone)) || {};
    // A zone newer than the library is tried too; an offset is not, as PostgreSQL turns its sign round.
    const given = name ?? /^[A-Z]\w+\/[A-Z][\w/-]+$/.exec(timeZone)?.[0];
    // PostgreSQL takes the likes of "CET" for a fixed offset, with no summer time.
    const candidates = /^[A-Z]ET$/.test(given) ? [aliasOf] : [given, aliasOf];
    for (const candidate of candidates.filter(Boolean)) {
        if (await isUsable(services.database, candidate)) return candidate;
    }
    return null;
}

import { getAllCountries, getAllTimezones, getCountry } from 'countries-and-timezones';
import { getCalendars, getLocales } from 'expo-localization';

const byLabel = (a, b) => a.label.localeCompare(b.label);

export const countryName = (code) => getCountry(code)?.name ?? '';

/** "Buenos Aires" for America/Argentina/Buenos_Aires. */
export const timeZoneName = (zone) => zone.split('/').pop().replaceAll('_', ' ');

/** Where the phone says that it is. */
export function placeOfPhone() {
    const [{ regionCode }] = getLocales();
    return {
        country: countryName(regionCode) ? regionCode : null,
        timeZone: getCalendars()[0].timeZone ?? 'UTC',
    };
}

export const countryChoices = () =>
    Object.values(getAllCountries())
        .map(({ id, name }) => ({ value: id, label: name }))
        .sort(byLabel);

export const timeZoneChoices = () =>
    Object.values(getAllTimezones())
        .filter(({ countries }) => countries.length)
        .map(({ name, countries }) => ({
            value: name,
            label: timeZoneName(name),
            detail: countries.map(countryName).join(', '),
        }))
        .sort(byLabel);

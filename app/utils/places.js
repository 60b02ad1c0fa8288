import { foldText } from '@tallybay/rules';
import { getAllCountries, getAllTimezones, getCountry, getTimezone } from 'countries-and-timezones';
import { getCalendars, getLocales } from 'expo-localization';

/** Not by `localeCompare`, for which Hermes makes a new system collator at every comparison. */
const inLabelOrder = (choices) =>
    choices
        .map((choice) => [foldText(choice.label), choice])
        .sort(([a], [b]) => (a < b ? -1 : 1))
        .map(([, choice]) => choice);

export const countryName = (code) => getCountry(code)?.name ?? '';

/** "Buenos Aires" for America/Argentina/Buenos_Aires. */
export const timeZoneName = (zone) => zone.split('/').pop().replaceAll('_', ' ');

/** Where the phone is. Its clock says more than its region, which often just follows its language. */
export function placeOfPhone() {
    const [{ regionCode }] = getLocales();
    const timeZone = getCalendars()[0].timeZone ?? 'UTC';
    const nearby = getTimezone(timeZone)?.countries ?? [];
    const country = nearby.includes(regionCode) ? regionCode : (nearby[0] ?? getCountry(regionCode)?.id);
    return { country: country ?? null, timeZone };
}

export const countryChoices = () =>
    inLabelOrder(Object.values(getAllCountries()).map(({ id, name }) => ({ value: id, label: name })));

export const timeZoneChoices = () =>
    inLabelOrder(
        Object.values(getAllTimezones())
            .filter(({ countries }) => countries.length)
            .map(({ name, countries }) => ({
                value: name,
                label: timeZoneName(name),
                detail: countries.map(countryName).join(', '),
            })),
    );

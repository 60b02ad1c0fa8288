import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatAge, formatMoment, formatRecentDay } from '@tallybay/app/utils/dates.js';
import { palettes } from '@tallybay/app/utils/tokens.js';

// Relative luminance and contrast as WCAG 2 defines them.
function luminance(hex) {
    const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
        .map((byte) => byte / 255)
        .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
    const levels = pair.map((colour) => luminance(colour) + 0.05);
    return Math.max(...levels) / Math.min(...levels);
}

const on = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

for (const [name, colors] of Object.entries(palettes)) {
    test(`text keeps a contrast of 4.5 in the ${name} palette`, () => {
        const surfaces = [colors.page, colors.card, colors.raised, colors.sunken];
        const pairs = [
            ...on([colors.onBrand, colors.onBrandMuted], colors.gradient),
            ...Object.values(colors.tones).flatMap(({ ink, tint, solid }) => [
                ...on([ink, colors.text, colors.muted], [tint, ...surfaces]),
                [colors.onBrand, solid],
            ]),
        ];
        assert.deepEqual(
            pairs.filter((pair) => !(contrast(pair) >= 4.5)),
            [],
        );
    });
}

test('dates read as people say them', () => {
    const now = new Date(2027, 0, 1, 9, 0);
    assert.equal(formatMoment(new Date(2027, 0, 1, 0, 5), now), 'Today, 00:05');
    assert.equal(formatRecentDay('2026-12-31', now), 'Yesterday');
    assert.equal(formatRecentDay('2026-12-30', now), '30 Dec 2026');
    assert.equal(formatRecentDay('2027-01-08', now), '8 Jan');
    assert.equal(formatAge(new Date(2027, 0, 1, 8, 55), now), '5 minutes ago');
    assert.equal(formatAge(new Date(2027, 0, 1, 11, 0), now), 'just now');
});

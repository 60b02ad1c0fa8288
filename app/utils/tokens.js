export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, sheet: 25, header: 30, pill: 999 };

export const size = {
    /** The least that a gloved thumb is asked to hit. */
    target: 48,
    button: 56,
    disc: 44,
    discSmall: 38,
    iconSmall: 16,
    icon: 22,
    iconLarge: 28,
    rule: 1,
    border: 1.5,
    /** Content stops growing here, so a tablet shows a readable column. */
    column: 680,
    dialog: 400,
};

/** The ring around a field that has the focus or an error. */
export const halo = (colour) => `0 0 0 3px ${colour}`;

export const font = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
};

export const typeScale = {
    display: { fontFamily: font.bold, fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
    title: { fontFamily: font.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
    heading: { fontFamily: font.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
    subheading: { fontFamily: font.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
    strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
    body: { fontFamily: font.regular, fontSize: 16, lineHeight: 23, letterSpacing: -0.15 },
    label: { fontFamily: font.semibold, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
    caption: { fontFamily: font.medium, fontSize: 13, lineHeight: 18 },
    micro: { fontFamily: font.semibold, fontSize: 11, lineHeight: 14 },
};

/** How far text follows the phone's text size. Bars and controls stop early, to leave room for what is read. */
export const growth = { tight: 1.2, bar: 1.3, control: 1.5, reading: 2 };

export const motion = { settle: 220, pulse: 800 };

/** The system's launch screen, which the app repeats while it opens the phone's store. */
export const splash = { ground: '#5658cc', logo: 120 };

/** A hue is `ink` for words and icons, the `tint` behind them, and a `solid` that carries white. */
const hue = (ink, tint, solid = ink) => ({ ink, tint, solid });

function tonesOf({ green, amber, red, blue, violet, indigo, grey }) {
    return {
        correct: green,
        partial: amber,
        missing: red,
        over: blue,
        extra: violet,
        brand: indigo,
        neutral: grey,
        success: green,
        warning: amber,
        danger: red,
    };
}

const WHITE = '#ffffff';

const inAnyLight = {
    onBrand: WHITE,
    onBrandMuted: '#f1f2ff',
    glass: 'rgba(255, 255, 255, 0.18)',
    sheen: 'rgba(255, 255, 255, 0.07)',
    /** Darkens a solid tone behind white words. */
    shade: 'rgba(0, 0, 0, 0.22)',
    /** Behind invoices and QR codes, which must stay dark on white. */
    paper: WHITE,
    highlighter: 'rgba(250, 204, 21, 0.26)',
    camera: { ground: '#0b0c16', pill: 'rgba(0, 0, 0, 0.7)', ink: WHITE, bracket: '#8ea2ff' },
};

const lightHues = {
    green: hue('#047857', '#d1fae5'),
    amber: hue('#92400e', '#fef3c7', '#b45309'),
    red: hue('#b91c1c', '#fee2e2'),
    blue: hue('#1d4ed8', '#dbeafe'),
    violet: hue('#6d28d9', '#ede9fe'),
    indigo: hue('#3b55d1', '#ebeefe', '#4461e5'),
    grey: hue('#555a66', '#eceef2'),
};

const darkHues = {
    green: hue('#6ee7b7', '#11382f', '#0b8060'),
    amber: hue('#fcd34d', '#3d2f14', '#b45d09'),
    red: hue('#fca5a5', '#451f28', '#cf3434'),
    blue: hue('#93c5fd', '#1a2f57', '#2f68e6'),
    violet: hue('#c4b5fd', '#32265c', '#7f4bea'),
    indigo: hue('#a9b7ff', '#282e5c', '#4f69e6'),
    grey: hue('#c3c6d8', '#2b2e44', '#666b85'),
};

export const palettes = {
    light: {
        ...inAnyLight,
        page: '#f8f9fa',
        card: WHITE,
        raised: WHITE,
        sunken: lightHues.grey.tint,
        spent: lightHues.grey.tint,
        slate: '#262a52',
        line: '#e5e7eb',
        outline: '#c4c8d2',
        text: '#333333',
        muted: '#62656e',
        brand: lightHues.indigo.ink,
        gradient: [lightHues.indigo.solid, '#764ba2'],
        scrim: 'rgba(18, 18, 38, 0.55)',
        shadow: '0 1px 2px rgba(30, 34, 80, 0.06), 0 4px 14px rgba(30, 34, 80, 0.07)',
        lift: '0 8px 28px rgba(30, 34, 80, 0.22)',
        glow: '0 6px 16px rgba(80, 88, 210, 0.32)',
        tones: tonesOf(lightHues),
    },
    dark: {
        ...inAnyLight,
        page: '#10111e',
        card: '#1c1e31',
        raised: '#3a3e5c',
        sunken: darkHues.grey.tint,
        spent: '#161726',
        slate: '#363b6b',
        line: '#2f324a',
        outline: '#50547a',
        text: '#f0f1f8',
        muted: '#abafc6',
        brand: darkHues.indigo.ink,
        gradient: ['#3c54cc', '#68419a'],
        scrim: 'rgba(0, 0, 0, 0.68)',
        shadow: '0 0 0 1px rgba(255, 255, 255, 0.05)',
        lift: '0 8px 28px rgba(0, 0, 0, 0.6)',
        glow: '0 6px 16px rgba(0, 0, 0, 0.45)',
        tones: tonesOf(darkHues),
    },
};

import { readFileSync } from 'node:fs';
import Handlebars from 'handlebars';

const hue = (ink, tint) => ({ ink, tint });

/** The app's light palette, for mails and public pages. */
export const PAINT = {
    page: '#f3f4f8',
    card: '#ffffff',
    line: '#e5e7eb',
    text: '#333333',
    muted: '#62656e',
    solid: '#4461e5',
    gradient: 'linear-gradient(90deg, #4461e5, #764ba2)',
    font: 'Inter, -apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif',
};

export const TONES = {
    brand: hue('#3b55d1', '#ebeefe'),
    correct: hue('#047857', '#d1fae5'),
    partial: hue('#92400e', '#fef3c7'),
    missing: hue('#b91c1c', '#fee2e2'),
    over: hue('#1d4ed8', '#dbeafe'),
    extra: hue('#6d28d9', '#ede9fe'),
};

const helpers = {
    ink: (tone) => TONES[tone ?? 'brand'].ink,
    tint: (tone) => TONES[tone ?? 'brand'].tint,
    place: (index) => index + 1,
};

/** A Handlebars file as a function of its values. Every value is escaped, except in a `.txt.hbs` file. */
export function loadTemplate(url) {
    const noEscape = url.pathname.endsWith('.txt.hbs');
    const fill = Handlebars.compile(readFileSync(url, 'utf8'), { noEscape });
    return (values) => fill(values, { helpers, data: PAINT });
}

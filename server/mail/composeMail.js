import { loadTemplate } from './templates.js';

const asHtml = loadTemplate(new URL('./templates/mail.html.hbs', import.meta.url));
const asText = loadTemplate(new URL('./templates/mail.txt.hbs', import.meta.url));

/**
 * A branded mail as `{ subject, html, text }`. `preview` is the line that an inbox shows beside the subject.
 * `blocks` skips what is falsy, and a `tone` is a line state. Each block is one of:
 * - `{ text }`, `{ subheading }`, `{ code }` or `{ steps: [text] }`
 * - `{ notice, tone }` or `{ button, url }`
 * - `{ items: [{ title, detail, badge, tone }] }`
 */
export function composeMail({ subject, preview, heading, blocks, footnote }) {
    const values = { subject, preview, heading, footnote, blocks: blocks.filter(Boolean) };
    return { subject, html: asHtml(values), text: asText(values) };
}

import { PRIVACY_NOTICE } from '@tallybay/rules';
import { Reply } from '../../http/replies.js';
import { loadTemplate } from '../../mail/templates.js';

const template = (name) => loadTemplate(new URL(`./${name}.html.hbs`, import.meta.url));
const frame = template('frame');

/** Gives a function from a page's values, `title` among them, to its Reply. */
export function publicPage(name) {
    const content = template(name);
    return (values, status) =>
        new Reply({ type: 'html', status, body: frame({ title: values.title, content: content(values) }) });
}

const privacyPage = publicPage('privacy');

export const showPrivacyNotice = () => privacyPage({ title: 'Privacy notice', ...PRIVACY_NOTICE });

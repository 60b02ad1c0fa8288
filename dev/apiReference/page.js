import { routes } from '@tallybay/server/routes.js';
import { fieldTable } from './fields.js';

export const API_REFERENCE_FILE = new URL('../../docs/api.md', import.meta.url);

const INTRODUCTION = `# API reference

\`npm run api-reference\` writes this page from the routes and their schemas. Bodies are JSON unless a route says otherwise, and \`*\` marks a required field.

| Header | Use |
| --- | --- |
| \`Authorization: Bearer <token>\` | The token from \`POST /auth/verify\`. |
| \`Idempotency-Key\` | A UUID on any write within a business but scan events, which have their own ids. A repeat changes nothing and answers \`{repeated: true}\`. |
| \`Business-Id\` | The business that a request is meant for. If the caller now belongs to another, the answer is 403. |
| \`Sent-At\` | The caller's clock, so that the times in the body can be corrected. |
| \`Change-Position\` (answer) | A position in the business's change log that includes this write. |
| \`Tallybay-Api\` (answer) | On every answer, so that a phone can tell the server from a Wi-Fi login page. |

A failure is \`{"error": {"code", "message"}}\`, and the message is fit to show.

| Status | Meaning |
| --- | --- |
| 400, 413, 415, 422 | The input is wrong, too large or unreadable. The message names the cause. |
| 401 | No valid token. |
| 403 | The caller's role does not allow it, or they have no business. |
| 404 | No such record in the caller's business. |
| 409 | The record's state does not allow it. |
| 410 | The cursor is from before a restore. Start again with an empty \`since\`. |
| 429 | A rate limit; see \`Retry-After\`. |
| 503 | The database or the mail server is away. Send the same request again. |`;

const CALLERS = { public: 'Anyone', user: 'Any signed-in user', member: 'Any member', manager: 'Managers' };

const section = ({ route, summary, access, query, body }) => [
    `## ${route.replace(/:(\w+)/g, '{$1}')}`,
    `${CALLERS[access]}. ${summary}`,
    ...fieldTable('Query', query),
    ...fieldTable('Body', body),
];

export const apiReference = () => `${[INTRODUCTION, ...routes.flatMap(section)].join('\n\n')}\n`;

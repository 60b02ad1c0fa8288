import { isTaxServiceHost } from '@tallybay/rules';

// The phone gives up after 15 seconds, and should hear the reason before that.
const DEADLINE_MS = 10_000;
const MAX_REPLY_BYTES = 4 * 1024 * 1024;
const MAX_REDIRECTS = 4;

const REDIRECTS = [301, 302, 303, 307, 308];
const REDIRECTS_KEEPING_BODY = [307, 308];

function failureForStatus(status) {
    // Some providers answer 400 until a new invoice has reached AADE.
    if ([400, 404, 410].includes(status)) return 'not-found';
    return status >= 500 || [408, 429].includes(status) ? 'unavailable' : 'refused';
}

async function readBody(response, signal) {
    const chunks = [];
    let size = 0;
    for await (const chunk of response.body ?? []) {
        signal.throwIfAborted();
        size += chunk.length;
        if (size > MAX_REPLY_BYTES) return { failure: 'too-large' };
        chunks.push(chunk);
    }
    const charset = /charset="?([\w-]+)/i.exec(response.headers.get('content-type'))?.[1];
    const text = new TextDecoder(charset).decode(Buffer.concat(chunks));
    return text.trim() ? { text } : { failure: 'not-found' };
}

async function send({ url, headers, body }, { fetch, extraHosts, signal }) {
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
        const { protocol, username, password, port, hostname, href } = new URL(url);
        const isListed = isTaxServiceHost(hostname, { extraHosts });
        if (protocol !== 'https:' || username || password || port || !isListed) break;

        signal.throwIfAborted();
        const response = await fetch(href, {
            method: body ? 'POST' : 'GET',
            headers: { 'User-Agent': 'Tallybay', ...headers },
            body,
            redirect: 'manual',
            signal,
        });
        if (response.ok) return readBody(response, signal);

        await response.body?.cancel();
        const location = REDIRECTS.includes(response.status) && response.headers.get('location');
        if (!location) return { failure: failureForStatus(response.status) };
        url = new URL(location, href);
        if (!REDIRECTS_KEEPING_BODY.includes(response.status)) body = undefined;
    }
    return { failure: 'redirected' };
}

/**
 * Runs `work(ask)`, whose requests share one deadline. `ask({ url, headers, body }, read)` never rejects: it
 * gives what `read` makes of the reply's text, or `{ failure }`.
 */
export async function withServiceClient({ fetch, extraHosts }, work) {
    const controller = new AbortController();
    const { signal } = controller;
    const deadline = new Promise((resolve) =>
        signal.addEventListener('abort', () => resolve({ failure: 'slow' })),
    );
    const timer = setTimeout(() => controller.abort(), DEADLINE_MS);

    async function ask(request, read) {
        // The error is dropped because its message may quote the link.
        const sent = send(request, { fetch, extraHosts, signal }).catch(() => ({ failure: 'unavailable' }));
        const reply = await Promise.race([deadline, sent]);
        return reply.failure ? reply : read(reply.text);
    }

    try {
        return await work(ask);
    } finally {
        clearTimeout(timer);
    }
}

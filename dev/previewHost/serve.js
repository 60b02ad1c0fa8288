import { request as send } from 'node:http';
import { createRequire } from 'node:module';
import { pipeline } from 'node:stream';
import express from 'express';
import { listen } from '../listen.js';
import { API_PATH, BARCODE_READER_PATH } from '../preview/addresses.js';
import { BUILD_FOLDER } from './build.js';

const BARCODE_READER = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');

/** A broken connection stays broken, not a 502, so the app meets a stopped server as a phone would. */
function relayTo(apiUrl) {
    return (request, response) => {
        const { method, headers, url } = request;
        const onward = send(apiUrl + url, { method, headers, agent: false }, (answer) => {
            response.writeHead(answer.statusCode, answer.headers);
            pipeline(answer, response, () => {});
        });
        onward.on('error', () => response.headersSent || response.destroy());
        response.on('close', () => onward.destroy());
        request.pipe(onward);
    };
}

/**
 * Serves the built preview, with the server at `apiUrl` behind the same origin, so that the server
 * needs no CORS. `extras` are Express handlers that run first.
 */
export function servePreview({ apiUrl, port = 0, extras = [] }) {
    const site = express();
    site.use(API_PATH, relayTo(apiUrl));
    site.get(BARCODE_READER_PATH, (_request, response) =>
        response.sendFile(BARCODE_READER, { dotfiles: 'allow' }),
    );
    site.use(...extras, express.static(BUILD_FOLDER));
    return listen(site, port);
}

import { once } from 'node:events';
import { createServer } from 'node:http';

export const LOOPBACK = '127.0.0.1';

/** Serves `handler` to this machine only. Port 0 takes any free port. */
export async function listen(handler, port) {
    const server = createServer(handler).listen(port, LOOPBACK);
    await once(server, 'listening');
    return {
        url: `http://${LOOPBACK}:${server.address().port}`,
        async stop() {
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}

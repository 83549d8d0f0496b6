import { once } from 'node:events';
import http from 'node:http';

const SHUTDOWN_TIMEOUT_MS = 10_000;
// Above the 60 s of common proxies, which could otherwise reuse a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

type RunningHttpServer = {
    server: http.Server;
    /** Lets requests in progress finish, for up to SHUTDOWN_TIMEOUT_MS. */
    close: () => Promise<void>;
};

export async function startHttpServer(
    handleRequest: http.RequestListener,
    port: number,
): Promise<RunningHttpServer> {
    const pendingResponses = new Set<http.ServerResponse>();
    const server = http.createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
    server.on('request', (request, response) => {
        pendingResponses.add(response);
        response.on('close', () => {
            pendingResponses.delete(response);
            if (!server.listening) server.closeIdleConnections();
        });
        handleRequest(request, response);
    });
    await once(server.listen(port), 'listening');

    return {
        server,
        async close() {
            // Otherwise a proxy keeps sending requests on these connections.
            for (const response of pendingResponses) {
                if (!response.headersSent) response.setHeader('Connection', 'close');
            }
            const timer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
            await once(server.close(), 'close');
            clearTimeout(timer);
        },
    };
}

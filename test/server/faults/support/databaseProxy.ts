import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A TCP proxy to `databaseUrl`. While it is stopped, its clients see a crashed PostgreSQL server. */
export async function startDatabaseProxy(databaseUrl: string) {
    const { host, port } = new pg.Client(databaseUrl);
    const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
    const clientSockets = new Set<Socket>();
    const server = createServer({ noDelay: true }, (socket) => {
        clientSockets.add(socket);
        const databaseSocket = connect(target).setNoDelay();
        pipeline(socket, databaseSocket, socket, () => clientSockets.delete(socket));
    });
    // Its connections close with their clients, so a test does not have to stop it.
    await once(server.unref().listen(0, '127.0.0.1'), 'listening');
    const proxyPort = (server.address() as AddressInfo).port;

    function stop() {
        server.close();
        for (const socket of clientSockets) socket.destroy();
    }

    const url = new URL(databaseUrl);
    url.host = `127.0.0.1:${proxyPort}`;
    url.searchParams.delete('host');
    return {
        url: url.href,
        stop,
        restart: () => once(server.listen(proxyPort, '127.0.0.1'), 'listening'),
    };
}

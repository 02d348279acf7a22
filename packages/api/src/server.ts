import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { openDatabase } from './config/database';
import { readSettings } from './config/env';
import { migrate } from './config/migrate';

async function serve() {
    const settings = readSettings(process.env);
    // The port comes first, so that starting twice by mistake stops before it touches the embedded database's files.
    const server = http.createServer((_, response) => response.writeHead(503).end()).listen(settings.PORT, settings.HOST);
    await once(server, 'listening');
    const database = await openDatabase(settings);
    await migrate(database);
    server.removeAllListeners('request').on('request', createApp(database, settings));

    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close(() => void database.close()));
    console.log(`The sync server is at http://${settings.HOST}:${(server.address() as AddressInfo).port}`);
}

serve().catch((error: Error) => {
    console.error(`The sync server could not start: ${error.message}`);
    process.exit(1);
});

// Serves WEB_DIR. A path that is no file gets the page of the app it lies under, so deep links work.
import http from 'node:http';
import sirv from 'sirv';
import { APPS, WEB_DIR } from './lib/apps.mjs';

const port = Number(process.env.PORT || 8080);
const host = process.env.HOST || '127.0.0.1';

function fail(message) {
    console.error(message);
    process.exit(1);
}

if (!Number.isInteger(port) || port < 0 || port > 65535) fail(`PORT must be a number from 0 to 65535, not "${process.env.PORT}".`);

// "dev" looks files up on each request, so a rebuild needs no restart.
const sites = APPS.map(({ base }) => ({
    base,
    serve: sirv(WEB_DIR, { dev: true, etag: true, single: `${base.slice(1)}index.html` }),
}));

const server = http.createServer((request, response) => {
    const site = sites.findLast(({ base }) => request.url.startsWith(base)) ?? sites[0];
    site.serve(request, response);
});

server.on('error', (error) => fail(error.code === 'EADDRINUSE' ? `Port ${port} is in use. Set PORT to another.` : error.message));
server.listen(port, host, () => console.log(`Handball Referee is at http://${host}:${server.address().port}/`));

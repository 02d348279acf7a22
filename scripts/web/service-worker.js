/* global FILES, NESTED_APPS -- filled in by write-service-worker.mjs */
import { clientsClaim } from 'workbox-core';
import { addPlugins, createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// The first worker takes the open page at once, so one visit is enough to work offline. There is deliberately no
// skipWaiting(): an update waits until every page has closed, and a live game keeps the files it started with.
clientsClaim();

// Browsers ask for audio in ranges, and Safari will not play a whole-file answer.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(FILES);

const denylist = NESTED_APPS.map((base) => new RegExp(`^${base.slice(0, -1)}([/?]|$)`));
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html'), { denylist }));

import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const WEB_DIR = path.resolve(ROOT, process.env.WEB_DIR || 'dist/web');

/** The Expo apps, outermost first. `base` is the app's path on the web and matches `experiments.baseUrl` in its app.json. */
export const APPS = [
    { name: 'mobile', base: '/', platforms: ['ios', 'android'] },
    { name: 'watch', base: '/watch/', platforms: ['android'] },
];

export const projectDir = (app) => path.join(ROOT, 'packages', app.name);

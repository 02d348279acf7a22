import { APPS } from './lib/apps.mjs';
import { runExpo } from './lib/expo.mjs';

runExpo(APPS[0], ['start', ...process.argv.slice(2)]);

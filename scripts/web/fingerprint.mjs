import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from '../lib/apps.mjs';

const INPUTS = ['package-lock.json', 'packages', 'scripts'];
const NOT_BUNDLED = /^(\..*|node_modules|__tests__|dist|android|ios|expo-env\.d\.ts)$/;

function filesAt(entry) {
    if (!fs.statSync(entry).isDirectory()) return [entry];
    const names = fs.readdirSync(entry).filter((name) => !NOT_BUNDLED.test(name));
    return names.sort().flatMap((name) => filesAt(path.join(entry, name)));
}

/** Changes whenever anything that goes into the web build does. */
export function sourceFingerprint() {
    const hash = createHash('sha256');
    for (const file of INPUTS.flatMap((input) => filesAt(path.join(ROOT, input)))) {
        hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
    }
    const inlinedSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
    return hash.update(JSON.stringify(inlinedSettings.sort())).digest('hex');
}

import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** A folder that is removed when the script ends. */
export function tempDir() {
    const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'handball-'));
    process.on('exit', () => fs.rmSync(dir, { recursive: true, force: true }));
    return dir;
}

import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { playReplay } from './playReplay';
import { readReplay } from './replayFile';

function giveUp(message: string): never {
    console.error(message);
    process.exit(2);
}

function filesAt(path: string): string[] {
    if (!existsSync(path)) giveUp(`No such file or folder: ${path}`);
    if (!statSync(path).isDirectory()) return [path];
    const names = readdirSync(path, { recursive: true, encoding: 'utf8' }).filter((name) => /\.json$/i.test(name));
    if (names.length === 0) giveUp(`No .json replay in ${path}`);
    return names.sort().map((name) => join(path, name));
}

function faultsOf(file: string): string[] {
    try {
        return playReplay(readReplay(file));
    } catch (error) {
        return [`${error instanceof SyntaxError ? 'Not valid JSON. ' : ''}${(error as Error).message}`];
    }
}

const paths = process.argv.slice(2);
if (paths.length === 0) giveUp('Usage: npm run replay -- FOLDER_OR_FILE…');

const outcomes = paths.flatMap(filesAt).map((file) => ({ file, faults: faultsOf(file) }));
const failed = outcomes.filter(({ faults }) => faults.length > 0);
for (const { file, faults } of failed) console.log([`FAIL ${file}`, ...faults].join('\n    '));
console.log(`${outcomes.length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;

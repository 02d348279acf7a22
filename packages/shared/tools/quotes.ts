// Finds each question's passage in the publisher's copy of the rulebook, and writes the quotes for the next build to bundle.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { QUESTIONS } from '../src/study/bank';
import { passagesIn } from './quotes/findPassages';
import { readRulebook } from './quotes/readRulebook';

const USAGE = 'Usage: npm run quotes -- FILE [--out FILE]. FILE is the rulebook, as .pdf or as UTF-8 text.';
const BUNDLED = path.join(__dirname, '../../mobile/src/services/study/quotes.json');

async function main() {
    const { positionals, values } = parseArgs({ allowPositionals: true, options: { out: { type: 'string', default: BUNDLED } } });
    if (positionals.length !== 1) throw new Error(USAGE);
    // npm runs scripts at the root, wherever the command was typed.
    const [file, out] = [positionals[0], values.out].map((name) => path.resolve(process.env.INIT_CWD ?? '.', name));
    const book = await readRulebook(file).catch((error: Error) => {
        throw new Error(`${file} could not be read: ${error.message}\n${USAGE}`);
    });

    const find = passagesIn(book);
    const results = QUESTIONS.map((question) => ({ ...question, passages: find(question.locator) }));
    const quotes = results.filter(({ passages }) => passages.length === 1).map(({ id, passages }) => [id, passages[0]]);
    if (quotes.length === 0)
        throw new Error(`No passage was found in ${file}. It must be the English indoor rules, as text and not as a scan.`);

    for (const { id, article, locator, passages } of results.filter((result) => result.passages.length !== 1)) {
        console.log(
            `${id} (${article}): ${passages.length === 0 ? 'not found' : `found ${passages.length} times`}: ${locator.first} … ${locator.last}`
        );
    }
    fs.writeFileSync(out, `${JSON.stringify(Object.fromEntries(quotes), null, 4)}\n`);
    console.log(`${quotes.length} of ${QUESTIONS.length} questions have their quote, in ${out}. The others show their summary.`);
}

main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});

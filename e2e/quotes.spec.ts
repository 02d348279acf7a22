import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { QUESTIONS } from '../packages/shared/src/study/bank';

const RULEBOOK = process.env.RULEBOOK_TEXT;

function runTool(file: string) {
    const out = test.info().outputPath('quotes.json');
    const printed = execFileSync('npm', ['run', '-s', 'quotes', '--', file, '--out', out], { encoding: 'utf8' });
    const quotes: Record<string, string> = JSON.parse(fs.readFileSync(out, 'utf8'));
    const unmatched = QUESTIONS.map(({ id }) => id).filter((id) => !quotes[id]);
    expect(printed.match(/^r\d\d-\d+/gm)).toEqual(unmatched);
    expect(Math.max(...Object.values(quotes).map(({ length }) => length))).toBeLessThanOrEqual(300);
    console.log(`${file}: ${Object.keys(quotes).length} quoted, ${unmatched.length} listed`);
    return Object.entries(quotes).map(([id, quote]) => [id, quote.replace(/[\s-]/g, '')]);
}

test('the quote tool finds the same passages in the 2016 rulebook as text and as a PDF, and lists the rest', async ({ page }) => {
    test.skip(!RULEBOOK, 'RULEBOOK_TEXT names no copy of the rulebook.');
    const pdf = test.info().outputPath('rulebook.pdf');
    await page.setContent('<body style="white-space: pre-wrap; font: 13pt serif"></body>');
    await page.evaluate((text) => (document.body.textContent = text), fs.readFileSync(RULEBOOK!, 'utf8'));
    await page.pdf({
        path: pdf,
        format: 'A5',
        margin: { top: '2cm', bottom: '2cm', left: '2cm', right: '2cm' },
        displayHeaderFooter: true,
        headerTemplate: '<span style="font-size: 8pt">Rules of the Game</span>',
        footerTemplate: '<span style="font-size: 8pt" class="pageNumber"></span>',
    });

    const fromText = runTool(RULEBOOK!);
    expect(fromText.length).toBeGreaterThanOrEqual(140);
    expect(runTool(pdf)).toEqual(fromText);
});

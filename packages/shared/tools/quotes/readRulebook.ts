import fs from 'node:fs';
import { extractText } from 'unpdf';

const MAX_MEGABYTES = 100;
const MARGIN_LINES = 3;

/** Drops page numbers and running heads, which would otherwise land inside a passage that crosses a page. */
export function withoutRunningHeads(pages: string[]): string {
    const shapeOf = (line: string) => line.replace(/[\d\s]/g, '');
    const inMargin = (index: number, lines: string[]) => index < MARGIN_LINES || index >= lines.length - MARGIN_LINES;
    const pageLines = pages.map((page) => page.split('\n'));
    const margins = pageLines.map((lines) => new Set(lines.filter((_, index) => inMargin(index, lines)).map(shapeOf)));
    const recurs = (line: string) => margins.filter((margin) => margin.has(shapeOf(line))).length > Math.max(2, pages.length / 3);
    return pageLines.flatMap((lines) => lines.filter((line, index) => !(inMargin(index, lines) && recurs(line)))).join('\n');
}

export async function readRulebook(file: string): Promise<string> {
    if (fs.statSync(file).size > MAX_MEGABYTES * 2 ** 20) throw new Error(`it is over ${MAX_MEGABYTES} MB`);
    const bytes = new Uint8Array(fs.readFileSync(file));
    if (/\.pdf$/i.test(file)) return withoutRunningHeads((await extractText(bytes)).text);
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}

import { MAX_QUOTE_LENGTH, type Locator } from '../../src';

const LETTER = /[\p{L}\p{N}]/gu;
const CLOSING_MARKS = /^[)\]”"’]*[.!?]?[)\]”"’]?/;

const lettersOf = (text: string) => (text.normalize('NFKC').toLowerCase().match(LETTER) ?? []).join('');

/** One line of single spaces. A word broken over two lines loses its hyphen if the book spells it without one elsewhere. */
function runningText(book: string): string {
    const text = book.normalize('NFKC').replace(/\u00ad\s*/g, '');
    const lowerCase = text.toLowerCase();
    const mend = (_: string, head: string, tail: string) =>
        head + (lowerCase.includes(`${head}${tail}`.toLowerCase()) ? '' : '-') + tail;
    return text.replace(/(?<!\p{L})(\p{L}+) ?-[ \t]*\r?\n\s*(\p{L}+)/gu, mend).replace(/\s+/g, ' ');
}

/** Returns a search for every passage of a book that a locator fits, whatever its spacing, hyphens, punctuation and case. */
export function passagesIn(book: string): (locator: Locator) => string[] {
    const text = runningText(book);
    let letters = '';
    const places: number[] = [];
    for (const { 0: letter, index } of text.matchAll(LETTER)) {
        letters += letter.toLowerCase();
        while (places.length < letters.length) places.push(index);
    }

    return (locator) => {
        const [first, last] = [lettersOf(locator.first), lettersOf(locator.last)];
        const passages: string[] = [];
        for (let from = letters.indexOf(first); from >= 0; from = letters.indexOf(first, from + 1)) {
            const to = letters.indexOf(last, Math.max(from, from + first.length - last.length));
            if (to < 0) break;
            const end = places[to + last.length - 1] + 1;
            const passage = text.slice(places[from], end) + CLOSING_MARKS.exec(text.slice(end, end + 4))![0];
            if (passage.length <= MAX_QUOTE_LENGTH) passages.push(passage);
        }
        return passages;
    };
}

import { passagesIn } from '../quotes/findPassages';
import { withoutRunningHeads } from '../quotes/readRulebook';

jest.mock('unpdf', () => ({}));

const locator = { first: 'A kite must be', last: 'the ﬁrst whistle' };

test('a passage is found whatever its spacing, hyphens and case, and quoted as the book has it', () => {
    const book = 'Kites.\n\nA KITE  mu st\r\nbe on the take-\noff line be-\nfore the first-whistle. Then, as before, it ﬂies.';
    expect(passagesIn(book)(locator)).toEqual(['A KITE mu st be on the take-off line before the first-whistle.']);
});

test('a passage that stands twice is found twice, so that neither is guessed', () => {
    expect(passagesIn('A kite must be up at the first whistle. A kite must be down at the first whistle.')(locator)).toHaveLength(
        2
    );
});

test('words more than 300 characters apart are no passage', () => {
    expect(passagesIn(`A kite must be ${'very '.repeat(60)}high at the first whistle.`)(locator)).toEqual([]);
});

test('running heads and page numbers are left out of a passage that crosses a page', () => {
    const pages = ['A kite must be up', 'at the first whistle.', 'Strings', 'Tails'].map(
        (text, page) => `${page + 9} Kite Rules\n${text}\n${page + 9}`
    );
    expect(passagesIn(withoutRunningHeads(pages))(locator)).toEqual(['A kite must be up at the first whistle.']);
});

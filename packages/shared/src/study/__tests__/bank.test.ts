import { RULE_TOPICS } from '../..';
import { QUESTIONS } from '../bank';

/** How many articles each rule has in the edition of 1 July 2025. */
const ARTICLES = [11, 10, 4, 11, 11, 8, 12, 11, 3, 4, 5, 2, 8, 10, 9, 11, 14, 2];

const idsOf = (test) => QUESTIONS.filter(test).map(({ id }) => id);
const shareOf = (test) => idsOf(test).length / QUESTIONS.length;
const distinct = (values) => new Set(values).size;

test('there are at least 210 questions, with unique ids and stems', () => {
    expect(QUESTIONS.length).toBeGreaterThanOrEqual(210);
    expect(distinct(QUESTIONS.map(({ id }) => id))).toBe(QUESTIONS.length);
    expect(distinct(QUESTIONS.map(({ stem }) => stem.toLowerCase()))).toBe(QUESTIONS.length);
});

test('each has three or four different options, one of them the answer', () => {
    const isSound = ({ options, correctIndex }) =>
        [3, 4].includes(options.length) && distinct(options) === options.length && correctIndex in options;
    expect(idsOf((question) => !isSound(question))).toEqual([]);
});

test('each names an article that exists in its rule', () => {
    const exists = ({ rule, article }) => {
        const [, inRule, number] = /^(\d+):([1-9]\d?)[a-j]?$/.exec(article) ?? [];
        return inRule === rule && Number(number) <= ARTICLES[rule - 1];
    };
    expect(idsOf((question) => !exists(question))).toEqual([]);
});

test('each has a short summary and a locator of a few words, and no quote is committed', () => {
    const isFewWords = (words) => [3, 4].includes(words.split(' ').length);
    const isSound = ({ summary, locator, quote }) =>
        summary && summary.length <= 300 && isFewWords(locator.first) && isFewWords(locator.last) && !quote;
    expect(idsOf((question) => !isSound(question))).toEqual([]);
});

test('exactly 20 are free, and they cover all 18 rules', () => {
    const free = QUESTIONS.filter(({ freeTier }) => freeTier);
    expect(free).toHaveLength(20);
    expect([...new Set(free.map(({ rule }) => rule))]).toEqual(Object.keys(RULE_TOPICS));
});

test('at least half are match situations, and most are on the rules that a referee applies most', () => {
    expect(shareOf(({ situation }) => situation)).toBeGreaterThanOrEqual(0.5);
    expect(shareOf(({ rule }) => [2, 4, 6, 7, 8, 13, 14, 15, 16].includes(Number(rule)))).toBeGreaterThan(2 / 3);
});

test('the longest option is the answer in at most 40%', () => {
    expect(
        shareOf(({ options, correctIndex }) => options.every(({ length }) => length <= options[correctIndex].length))
    ).toBeLessThanOrEqual(0.4);
});

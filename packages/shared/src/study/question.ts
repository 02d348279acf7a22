export const MAX_QUOTE_LENGTH = 300;

/** A passage's first and last words, by which the quote tool finds it in the rulebook. */
export interface Locator {
    first: string;
    last: string;
}

export interface Question {
    id: string;
    stem: string;
    options: string[];
    correctIndex: number;
    rule: string;
    article: string;
    /** Whether it asks for the decision in a match situation. */
    situation: boolean;
    /** The passage in our own words. */
    summary: string;
    locator: Locator;
    /** The passage itself, in a build that was given the rulebook. */
    quote?: string;
    freeTier: boolean;
}

/** What each rule is about. */
export const RULE_TOPICS: Record<string, string> = {
    1: 'The court',
    2: 'Playing time and time-outs',
    3: 'The ball',
    4: 'Teams and substitutions',
    5: 'The goalkeeper',
    6: 'The goal area',
    7: 'Playing the ball, passive play',
    8: 'Fouls and conduct',
    9: 'Scoring',
    10: 'Throw-off',
    11: 'Throw-in',
    12: 'Goalkeeper throw',
    13: 'Free throw',
    14: '7-metre throw',
    15: 'Taking throws',
    16: 'Punishments',
    17: 'The referees',
    18: 'Timekeeper and scorekeeper',
};

export const withQuotes = (questions: Question[], quotes: Record<string, string>) =>
    questions.map((question) => ({ ...question, quote: quotes[question.id] }));

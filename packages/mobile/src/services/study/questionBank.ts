import { withQuotes } from '@handball/shared';
import { QUESTIONS } from '@handball/shared/src/study/bank';

function bundledQuotes(): Record<string, string> {
    // Metro leaves a missing file out of the bundle when its require stands in a try. `npm run quotes` writes this one.
    try {
        return require('./quotes.json');
    } catch {
        return {};
    }
}

/** Load this module with `import()`, so that the bank stays off the way to the Game screen. */
export const QUESTION_BANK = withQuotes(QUESTIONS, bundledQuotes());

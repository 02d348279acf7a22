import type { ReviewState } from './reviewState';

/** A grade is its place in this list. */
export const GRADES = ['Again', 'Hard', 'Good', 'Easy'] as const;

const FIRST_EASE = 2.5;
const LOWEST_EASE = 1.3;

function intervalAfter({
    repetitions,
    intervalDays,
    easeFactor,
}: Pick<ReviewState, 'repetitions' | 'intervalDays' | 'easeFactor'>) {
    if (repetitions === 0) return 1;
    // In hundredths, since 25 × 2.3 is just under 57.5 in floating point.
    return repetitions === 1 ? 6 : Math.round((intervalDays * Math.round(easeFactor * 100)) / 100);
}

/** Calendar days, so that a card answered at 19:00 is due at 19:00 also after the clocks change. */
function daysLater(now: number, days: number) {
    const date = new Date(now);
    date.setDate(date.getDate() + days);
    return date;
}

/** SM-2. The interval uses the ease from before this answer. */
export function reviewAfter(questionId: string, last: ReviewState | undefined, grade: number, now: number): ReviewState {
    const before = last ?? { easeFactor: FIRST_EASE, intervalDays: 0, repetitions: 0, updatedAt: 0 };
    const again = grade === 0;
    const intervalDays = again ? 1 : intervalAfter(before);
    return {
        questionId,
        easeFactor: Math.max(LOWEST_EASE, Math.round((before.easeFactor + 0.1 - (3 - grade) * 0.08) * 100) / 100),
        intervalDays,
        repetitions: again ? 0 : before.repetitions + 1,
        dueAt: daysLater(now, intervalDays).toISOString(),
        lastGrade: grade,
        updatedAt: Math.max(now, before.updatedAt + 1),
    };
}

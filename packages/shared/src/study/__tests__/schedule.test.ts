import { dealRound, reviewAfter, studyPlan } from '../..';

const [AGAIN, HARD, GOOD, EASY] = [0, 1, 2, 3];
const NOW = Date.parse('2027-01-06T12:00:00Z');

function answers(...grades) {
    let review;
    return grades.map((grade) => {
        review = reviewAfter('q', review, grade, NOW);
        return [review.intervalDays, review.easeFactor, review.repetitions];
    });
}

describe('the schedule', () => {
    test('goes 1, 6, then the interval times the ease from before the answer', () => {
        expect(answers(GOOD, GOOD, GOOD, GOOD).map(String)).toEqual(['1,2.52,1', '6,2.54,2', '15,2.56,3', '38,2.58,4']);
        expect(answers(EASY, EASY, EASY, HARD).map(String)).toEqual(['1,2.6,1', '6,2.7,2', '16,2.8,3', '45,2.74,4']);
    });

    test('starts over after Again, with a lower ease that never falls under 1.3', () => {
        expect(answers(GOOD, GOOD, AGAIN, GOOD, GOOD).slice(2).map(String)).toEqual(['1,2.4,0', '1,2.42,1', '6,2.44,2']);
        expect(
            answers(...Array(10).fill(AGAIN))
                .slice(7)
                .map(String)
        ).toEqual(['1,1.38,0', '1,1.3,0', '1,1.3,0']);
    });

    test('rounds an exact half up', () => {
        const before = { ...reviewAfter('q', undefined, GOOD, NOW), repetitions: 3, intervalDays: 25, easeFactor: 2.3 };
        expect(reviewAfter('q', before, GOOD, NOW).intervalDays).toBe(58);
    });

    // The tests run in Central European time.
    test.each([
        ['midnight', '2026-12-31T23:59:00+01:00', '2027-01-01T23:59:00+01:00'],
        ['the start of summer time', '2027-03-27T19:00:00+01:00', '2027-03-28T19:00:00+02:00'],
        ['the end of summer time', '2027-10-30T19:00:00+02:00', '2027-10-31T19:00:00+01:00'],
    ])('keeps the time of day across %s', (_, answered, due) => {
        expect(reviewAfter('q', undefined, GOOD, Date.parse(answered)).dueAt).toBe(new Date(due).toISOString());
    });
});

describe('a round', () => {
    const bank = Array.from({ length: 30 }, (_, index) => ({
        id: `q${index}`,
        options: ['right', 'b', 'c'],
        correctIndex: 0,
        freeTier: index < 3,
    }));
    const dueIn = (hours) => ({ dueAt: new Date(NOW + hours * 3_600_000).toISOString() });
    const reviews = { q0: dueIn(5), q1: dueIn(0), q2: dueIn(2), q9: dueIn(-24), gone: dueIn(-1) };
    const backwards = () => {
        let next = 1;
        return () => (next *= 0.99);
    };

    test('takes the due cards, longest overdue first, then new ones, 20 in all', () => {
        const ids = dealRound(studyPlan(bank, reviews, true, NOW), backwards()).map(({ id }) => id);
        expect([ids.length, ...ids.slice(0, 4)]).toEqual([20, 'q9', 'q1', 'q29', 'q28']);
    });

    test('shuffles the options and keeps the answer', () => {
        expect(dealRound(studyPlan(bank, {}, true, NOW), backwards())[0]).toMatchObject({
            options: ['c', 'b', 'right'],
            correctIndex: 2,
        });
    });

    test('on the free tier leaves out locked cards, also when they are due', () => {
        const plan = studyPlan(bank, reviews, false, NOW);
        expect([dealRound(plan, Math.random).map(({ id }) => id), plan.locked.length, plan.nextDueAt]).toEqual([
            ['q1'],
            27,
            NOW + 7_200_000,
        ]);
    });
});

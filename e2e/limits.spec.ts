import { addGoal, encodeMatch, encodeVersioned, MAX_ENTRIES, startClock } from '../packages/shared/src';
import { Referee } from '../packages/shared/tools/referee';
import { expect, test } from './support/test';

test('a game takes entries up to its limit, then refuses with a message, and its clock still works', async ({ phone, game }) => {
    const referee = new Referee({});
    referee.now = phone.now;
    referee.tap(startClock);
    referee.tap(addGoal('home'));
    const { match } = referee;
    const [start, goal] = match.events;
    const goals = Array.from({ length: MAX_ENTRIES - 1 }, (_, index) => ({ ...goal, id: `goal-${index}` }));
    const stored = {
        [`handball/game/${match.game.id}`]: encodeMatch({ ...match, events: [start, ...goals] }),
        'handball/live': encodeVersioned(1, match.game.id),
    };
    await phone.page.evaluate((values) => Object.assign(localStorage, values), stored);
    await phone.reopen({ after: 10 });

    await phone.tap('goal-home', 'goal-away');
    await expect(phone.get('notice')).toHaveText(`Not recorded: a game holds at most ${MAX_ENTRIES} entries`);
    await expect(phone.get('score-home')).toHaveText(String(MAX_ENTRIES));
    await expect(phone.get('score-away')).toHaveText('0');
    await game.stop();
    await phone.reopen({ after: 10 });
    await game.expectClock('0:10', 'stopped');
});

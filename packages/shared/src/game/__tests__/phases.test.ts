import * as rules from '../..';
import { extend, gameAt, newGame, redCard, suspend } from './support/testGame';

const withEntries = (g) => g.tap(rules.addGoal('home'), suspend('home', 7));

const GAMES = {
    beforeGame: () => withEntries(newGame()),
    running: () => withEntries(gameAt('10:00')),
    stopped: () => withEntries(gameAt('10:00').tap(rules.stopClock())),
    timeout: () => withEntries(gameAt('10:00').tap(rules.callTimeout('away'))),
    signalled: () => withEntries(gameAt('30:00')),
    break: () => withEntries(gameAt('30:00').tap(rules.endPeriod)),
    fullTime: () => withEntries(gameAt('60:00').tap(rules.endPeriod)),
    finished: () => withEntries(gameAt('60:00')).tap(rules.endPeriod, rules.finishGame),
};
const UNFINISHED = 'beforeGame running stopped timeout signalled break fullTime';

test.each([
    ['Start', 'beforeGame stopped timeout break', () => rules.startClock],
    ['Stop', 'running', () => rules.stopClock()],
    ['"Stopped by mistake"', 'stopped', () => rules.resumeAfterMistake],
    ['a team time-out', 'running stopped timeout', () => rules.callTimeout('home')],
    ['confirming the end of a period', 'signalled', () => rules.endPeriod],
    ['ending a period early', 'beforeGame running stopped timeout', () => rules.endPeriodEarly],
    ['taking back the end of a period', 'break fullTime', () => rules.takeBackPeriodEnd],
    ['taking back the start of a period', 'running stopped timeout signalled', () => rules.takeBackPeriodStart],
    ['a correction', 'beforeGame running stopped timeout signalled', () => rules.correctClock({ byMs: -1000 })],
    ['extra time', 'fullTime', () => rules.startExtraTime],
    ['finishing', 'fullTime', () => rules.finishGame],
    ['reopening', 'finished', () => rules.reopenGame],
    ['abandoning', UNFINISHED, () => rules.abandonGame],
    ['a goal', UNFINISHED, () => rules.addGoal('away')],
    ['taking back a goal', UNFINISHED, () => rules.takeBackGoal('home')],
    ['a suspension', UNFINISHED, () => suspend('away', 4)],
    ['a red card', UNFINISHED, () => redCard('away', 4)],
    ['"Make it 4 min"', UNFINISHED, () => extend('home', 7)],
    ['an edit', UNFINISHED, (g) => rules.editEntry(g.keyAt(-1), { who: 8 })],
    ['a deletion', UNFINISHED, (g) => rules.deleteEntry(g.keyAt(-1))],
    ['Undo', UNFINISHED, () => rules.undo],
    ['switching the display', UNFINISHED, () => rules.chooseDisplay(true)],
    ['following the device clock', UNFINISHED, () => rules.followDeviceClock(1000)],
])('%s is accepted in: %s', (_, phases, actionFor) => {
    const accepted = Object.keys(GAMES).filter((phase) => {
        const g = GAMES[phase]();
        const stored = JSON.stringify(g.match);
        const before = g.match;
        const refusal = g.attempt(actionFor(g));
        expect(JSON.stringify(before)).toBe(stored);
        g.restart();
        return refusal === undefined;
    });
    expect(accepted.join(' ')).toBe(phases);
});

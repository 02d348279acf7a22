import * as rules from '../..';
import { gameAt, ms, setClock, suspend } from './support/testGame';

const nudge = (seconds) => rules.correctClock({ byMs: seconds * 1000 });
const oneMinuteServed = () => gameAt('10:00').tap(suspend('home', 7)).wait(60);

test('a nudge moves the clock and leaves it running or stopped', () => {
    const g = gameAt('10:00').wait(0.5).tap(nudge(10), nudge(-1)).wait(0.5);
    expect([g.clock, g.phase]).toEqual(['10:10', 'running']);
    expect([g.tap(rules.stopClock(), nudge(-10)).wait(5).clock, g.phase]).toEqual(['10:00', 'stopped']);
});

test('a nudge stays inside the period, and a typed time outside it is refused with the range', () => {
    expect([gameAt('30:04').tap(nudge(-10)).clock, gameAt('29:55').tap(nudge(10)).clock]).toEqual(['30:00', '30:00']);
    expect(rules.refusalText(gameAt('40:00').attempt(setClock('12:00')))).toBe('Enter a time from 30:00 to 60:00');
});

test('setting the clock back after the signal reopens the period, stopped', () => {
    const g = gameAt('30:00').wait(20).tap(nudge(-10)).wait(3);
    expect([g.clock, g.phase]).toEqual(['29:50', 'stopped']);
});

test.each([
    ['11:10', false, '0:50'],
    ['10:30', false, '1:30'],
    ['9:00', false, '2:00'],
    ['15:00', true, '1:00'],
    ['9:00', true, '1:00'],
])(
    '11:00 corrected to %s (keeping remainders: %s) previews and leaves %s of a suspension from 10:00',
    (to, keepRemainders, left) => {
        const g = oneMinuteServed();
        const preview = rules.previewCorrection(g.match, { toMs: ms(to), keepRemainders }, g.now);
        expect(preview).toMatchObject([{ beforeMs: 60_000, afterMs: ms(left) }]);
        expect(g.tap(setClock(to, keepRemainders)).panel).toEqual([`home 7 ${left}`]);
        expect([g.tap(rules.undo).clock, g.panel, g.log]).toEqual(['11:00', ['home 7 1:00'], ['10:00 home #7 1st suspension']]);
    }
);

test('a clock set back revives a served suspension, unless remainders are kept', () => {
    expect(oneMinuteServed().wait(65).tap(setClock('11:50')).panel).toEqual(['home 7 0:10']);
    expect(oneMinuteServed().wait(65).tap(setClock('11:50', true)).panel).toEqual([]);
});

test('a clock set back takes later entries with it, in their order', () => {
    const g = gameAt('8:00')
        .tap(rules.addGoal('home'))
        .playTo('10:00')
        .tap(rules.addGoal('away'))
        .wait(9)
        .tap(rules.addGoal('home'));
    expect(g.tap(setClock('9:00')).log).toEqual(['8:00 home Goal', '9:00 away Goal', '9:00 home Goal']);
});

test('undoing a correction keeps the time played since', () => {
    const g = gameAt('10:00').tap(setClock('20:00')).wait(15).tap(rules.undo);
    expect([g.clock, g.phase]).toEqual(['10:15', 'running']);
});

test('undoing a correction that ran the clock out leaves it stopped', () => {
    const g = gameAt('10:00').tap(setClock('30:00'), rules.undo);
    expect([g.clock, g.phase]).toEqual(['10:00', 'stopped']);
});

test('a correction cannot be undone in a later period', () => {
    expect(gameAt('10:00').tap(nudge(10)).playTo('31:00').may(rules.undo)).toBe(false);
});

describe('a display that counts each half from 0:00', () => {
    test('changes what is shown and typed, while the log stays continuous', () => {
        const g = gameAt('41:10').tap(rules.chooseDisplay(true), rules.addGoal('home'));
        expect([rules.displayedMs(g.game, ms('41:10')), rules.fromDisplayedMs(g.game, ms('11:10'))]).toEqual([
            ms('11:10'),
            ms('41:10'),
        ]);
        expect(g.log).toEqual(['41:10 home Goal']);
        expect(rules.refusalText(g.attempt(setClock('61:00')))).toBe('Enter a time from 0:00 to 30:00');
    });

    test('gives a return in the next half as that half will show it', () => {
        const g = gameAt('29:30').tap(rules.chooseDisplay(true), suspend('home', 7));
        expect(rules.displayedMs(g.game, g.rows[0].endGameMs)).toBe(ms('1:30'));
    });
});

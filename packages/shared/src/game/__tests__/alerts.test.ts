import * as rules from '../..';
import { gameAt, newGame, redCard, suspend } from './support/testGame';

function alertsOf(g, meanwhile) {
    const before = { match: g.match, now: g.now };
    return rules.alertsBetween(before, meanwhile(g));
}

test('the end of a period is signalled once', () => {
    expect(gameAt('29:50').listen(600)).toEqual(['10 periodOver']);
});

test('the end is also signalled when "Stopped by mistake" catches up past it', () => {
    const g = gameAt('29:55').tap(rules.stopClock()).wait(10);
    expect(alertsOf(g, () => g.tap(rules.resumeAfterMistake))).toEqual([{ kind: 'periodOver' }]);
});

test('reductions that end in one second share one alert, which names each', () => {
    const g = gameAt('10:00').tap(suspend('home', 7), redCard('away', 4), suspend('away', 'official')).wait(119.5);
    const [alert, ...more] = alertsOf(g, () => g.wait(0.5));
    expect(more).toEqual([]);
    expect(rules.reductionsEndedText(g.game, alert.reductions)).toBe(
        'Lions #7 may return · Otters #4: team fills up · Otters Official: team fills up'
    );
});

test('each reduction chimes at its own second, a doubled one only after 4:00', () => {
    const g = gameAt('10:00').tap(suspend('home', 7), suspend('home', 7)).wait(10.25).tap(suspend('away', 4));
    expect(g.listen(300)).toEqual(['119.75 reductionsEnded', '229.75 reductionsEnded']);
});

test('nothing that fell due while the app was closed is replayed', () => {
    expect(alertsOf(gameAt('27:00').tap(suspend('home', 7)), (g) => g.wait(600))).toEqual([]);
    expect(alertsOf(gameAt('27:00').tap(rules.callTimeout('home')), (g) => g.wait(75))).toEqual([]);
});

test('an undone suspension does not chime', () => {
    expect(alertsOf(gameAt('27:00').tap(suspend('home', 7)), (g) => g.tap(rules.undo))).toEqual([]);
});

test('a stopped clock reminds every 30 s, but not before the game or in a break', () => {
    expect(gameAt('1:00').tap(rules.stopClock()).listen(95)).toEqual(['30 stillStopped', '60 stillStopped', '90 stillStopped']);
    expect([newGame().listen(900), gameAt('30:00').tap(rules.endPeriod).listen(900)]).toEqual([[], []]);
});

test('a time-out buzzes 10 s before its end and at its end, with reminders only after it', () => {
    expect(gameAt('1:00').tap(rules.callTimeout('home')).listen(100)).toEqual([
        '50 timeoutEnding',
        '60 timeoutOver',
        '90 stillStopped',
    ]);
});

test('Start cancels the countdown and its buzzes', () => {
    const g = gameAt('1:00').tap(rules.callTimeout('home')).wait(40).tap(rules.startClock);
    expect([g.listen(5), g.tap(rules.stopClock()).listen(25), rules.currentTimeout(g.match)]).toEqual([[], [], undefined]);
});

test('ticks fall where the displayed second changes', () => {
    const g = gameAt('1:00').wait(0.3).tap(rules.stopClock());
    const sinceTick = () => (((g.now - rules.tickOrigin(g.match, g.now)) % 1000) + 1000) % 1000;
    expect(sinceTick(g.wait(5.1))).toBe(100);
    expect(sinceTick(g.tap(rules.callTimeout('home')).wait(2.25))).toBe(250);
    expect(sinceTick(g.tap(rules.startClock).wait(0.7))).toBe(0);
    expect(g.clock).toBe('1:01');
});

test('nothing ticks while no digit moves', () => {
    const still = [newGame(), gameAt('30:00'), gameAt('60:00').tap(rules.endPeriod), gameAt('5:00').tap(rules.abandonGame)];
    expect(still.map((g) => rules.tickOrigin(g.match, g.now))).toEqual(Array(4).fill(undefined));
});

import fc from 'fast-check';
import { abandonGame, acknowledgeThird, addGoal, callTimeout, deleteEntry, endPeriod, finishGame, reportHtml } from '../..';
import { gameAt, newGame, redCard, suspend } from '../../game/__tests__/support/testGame';
import { html } from '../html';

const DETAILS = { startText: 'Sat 14 Mar 2026, 18:00', refereeName: 'Referee One', signaturePng: 'AAAA' };

const textOf = (page) =>
    page
        .replace(/<head>.*<\/head>/s, '')
        .replace(/<\/?(b|bdi)>/g, '')
        .replace(/<[^>]*>/g, ' ')
        .replace(/\s+/g, ' ');
const reportText = (game, details = DETAILS) => textOf(reportHtml(game.match, details));

function playedGame() {
    const game = gameAt('1:00');
    game.tap(addGoal('home'));
    for (const time of ['5:00', '10:00', '15:00']) game.playTo(time).tap(suspend('away', 11));
    game.tap(acknowledgeThird);
    game.playTo('20:00').tap(callTimeout('home'));
    game.playTo('31:00').tap(addGoal('away'));
    game.playTo('32:00').tap(addGoal('home'));
    game.playTo('40:00').tap(redCard('home', 'official'));
    return game;
}

test('holds the result, each team’s record, the timeline, the referee and the notice', () => {
    const game = playedGame().playTo('60:00');
    game.tap(endPeriod);
    game.tap(finishGame);
    const text = reportText(game);
    for (const part of [
        'Date Sat 14 Mar 2026, 18:00',
        '2 × 30 min · 7 a side',
        'Home Lions Final score 2 : 1 Away Otters',
        '1st half 1 : 0 2nd half 1 : 1',
        'Team time-outs 20:00 None Suspensions 0 3 Disqualifications 1 1',
        'Official disqualified (red card, 40:00)',
        '#11 3 suspensions (5:00, 10:00, 15:00); disqualified (third suspension, 15:00)',
        '15:00 Otters #11 3rd suspension — disqualification',
        '2nd half 31:00 1 : 1 Otters Goal 32:00 2 : 1 Lions Goal',
        'Referee: Referee One',
        'not affiliated with any federation',
    ]) {
        expect(text).toContain(part);
    }
});

test('leaves out a deleted entry', () => {
    const game = playedGame();
    game.tap(deleteEntry(game.keyAt(0)));
    expect(reportText(game)).toContain('Not finished 1 : 1');
    expect(reportText(game)).not.toContain(' 1:00 ');
});

test('gives extra time its own scores, and says when a game was abandoned', () => {
    const game = gameAt('62:00');
    game.tap(addGoal('away'));
    game.tap(abandonGame);
    expect(reportText(game)).toContain('Abandoned at 62:00 0 : 1');
    expect(reportText(game)).toContain('2nd half 0 : 0 Extra time, 1st half 0 : 1');
});

test('adds the half-time score to a game of four periods', () => {
    const game = gameAt('1:00', { periods: 4, halfLengthSec: 600 });
    game.tap(addGoal('home'));
    game.playTo('25:00').tap(addGoal('away'));
    expect(reportText(game)).toContain('Period 3 0 : 1 Half time 1 : 0');
});

test('prints no gaps for what is missing', () => {
    const page = reportHtml(newGame().match, { startText: 'today', refereeName: '' });
    expect(textOf(page)).toContain('Nothing was entered');
    expect(page).not.toMatch(/undefined|false|<img|Competition|Venue/);
});

test('no text, in any field, changes the markup', () => {
    const { match } = playedGame();
    const tagsWith = (text) => {
        const names = { homeName: text, awayName: text, venue: text, competition: text };
        const game = { ...match.game, ...names, presetSnapshot: { ...match.game.presetSnapshot, name: text } };
        return reportHtml({ ...match, game }, { startText: text, refereeName: text, signaturePng: text }).match(/<\/?\w*|[>"']/g);
    };
    const typed = fc.string({ unit: fc.constantFrom(...'<>/"\'&b= 🦁'), minLength: 1, maxLength: 20 });
    fc.assert(fc.property(typed, (text) => void expect(tagsWith(text)).toEqual(tagsWith('plain'))));
});

test('a template escapes values once, however deep they are nested, and keeps a zero', () => {
    expect(html`<p>${[html`<i>${'A &amp; <B>'}</i>`, 0]}</p>`.source).toBe('<p><i>A &#38;amp; &#60;B&#62;</i>0</p>');
});

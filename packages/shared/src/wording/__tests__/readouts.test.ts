import * as rules from '../..';
import { gameAt, ms, redCard, suspend } from '../../game/__tests__/support/testGame';

test('the break counts down and then shows its overrun', () => {
    const game = gameAt('30:00');
    game.tap(rules.endPeriod);
    const after = (seconds) => rules.breakText(game.match, game.now + seconds * 1000);
    expect([0, 1, 600, 601, 675].map(after)).toEqual(['10:00', '9:59', '0:00', '+0:01 over', '+1:15 over']);
});

test('a row says that the player is back, or that the team fills up', () => {
    const game = gameAt('40:00');
    [suspend('home', 7), redCard('home', 8), suspend('away', 'official')].forEach((action) => game.tap(action));
    expect(game.rows.map((row) => rules.returnText(game.game, row))).toEqual(['back 42:00', 'fills up 42:00', 'fills up 42:00']);
});

test('the pad warns of the third suspension and refuses a fourth', () => {
    const game = gameAt('1:00');
    const messages = ['4:00', '7:00', '10:00'].map((clock) => {
        game.tap(suspend('away', 11));
        return rules.padMessage(game.playTo(clock).match, 'away', 11);
    });
    expect(messages).toEqual([
        { text: '1 suspension', warns: false },
        { text: '2 suspensions: the next disqualifies', warns: true },
        { text: 'Player already disqualified', warns: true },
    ]);
});

test('the suspension key says what it does to a player who is out', () => {
    const game = gameAt('10:00');
    const key = () => rules.suspendKeyText(game.match, { team: 'home', who: 7 }, game.now);
    expect(key()).toEqual({ label: 'Suspend', detail: '2 min' });
    game.tap(suspend('home', 7));
    expect(key()).toEqual({ label: 'Suspend', detail: '4 min in all' });
    game.playTo('10:30');
    expect(key()).toEqual({ label: 'New 2 min', detail: '(after the restart)' });
});

test('a correction is typed as the display shows it, and previews the remainders', () => {
    const game = gameAt('41:00');
    game.tap(suspend('home', 7));
    game.tap(rules.chooseDisplay(true));
    const { value } = rules.readCorrection(game.game, '11.10', 1000);
    expect(value).toEqual({ toMs: ms('41:11') });
    expect(rules.correctionPreviewText(game.match, value, game.now)).toBe(
        `Clock: 11:00 → 11:11\n${game.game.homeName} #7: 2:00 → 1:49`
    );
});

test('an edit takes a shirt and a time as people type them, and names what is wrong', () => {
    const game = gameAt('10:00');
    game.tap(suspend('home', 7));
    const [entry] = rules.entriesOf(game.match);
    const read = (typed) => rules.readEntryEdit(entry, { ...rules.typedEditOf(entry), ...typed });
    expect(read({ shirt: ' #09', time: '930' }).value).toEqual({
        team: 'home',
        who: 9,
        type: 'suspension',
        gameTimeMs: ms('9:30'),
    });
    expect(read({ shirt: '100', time: '9:75' }).errors).toEqual({
        who: 'Enter a shirt number, 1–99',
        gameTimeMs: 'Seconds go from 00 to 59',
    });
});

test('a long team name is led by its side, or replaced by it where a message must fit whole', () => {
    const game = { ...gameAt('1:00').game, homeName: 'Lions', awayName: 'Handball Club of the Northern Valley II' };
    expect(rules.TEAMS.map((team) => rules.leadingTeamLabel(game, team))).toEqual(['Lions', `Away · ${game.awayName}`]);
    expect(rules.TEAMS.map((team) => rules.briefPersonLabel(game, { team, who: 7 }))).toEqual(['Lions #7', 'Away #7']);
});

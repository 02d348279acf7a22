import { addGoal, decodeListing, decodeMatch, encodeMatch, undo } from '../..';
import { gameAt, suspend } from '../../game/__tests__/support/testGame';

function storedGame() {
    const game = gameAt('10:00');
    [addGoal('home'), suspend('away', 4), addGoal('away'), undo].forEach((action) => game.tap(action));
    return { match: game.match, text: encodeMatch(game.match) };
}

test('a game comes back as it was stored', () => {
    const { match, text } = storedGame();
    expect(decodeMatch(text)).toEqual({ value: match });
});

test('a list reads the game and its totals', () => {
    const { match, text } = storedGame();
    expect(decodeListing(text).value).toEqual({ game: match.game, totals: { suspensions: 1, disqualifications: 0 } });
});

test.each([
    ['cut short', (text) => text.slice(0, -20)],
    ['not an object', () => 'null'],
    ['with an impossible shirt', (text) => text.replace('"shirt":4', '"shirt":400')],
    ['with a goal for nobody', (text) => text.replace('"team":"home",', '').replace('"team":"home"', '')],
    ['with an impossible rule', (text) => text.replace('"playersOnCourt":7', '"playersOnCourt":9')],
])('a record %s is damaged', (_, damage) => {
    expect(decodeMatch(damage(storedGame().text))).toEqual({ problem: 'damaged' });
});

test('a record of a later version is told from a damaged one', () => {
    expect(decodeMatch('{"version":2,"data":"unknown"}')).toEqual({ problem: 'newer' });
});

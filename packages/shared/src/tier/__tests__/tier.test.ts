import { createMatch, DEFAULT_SETTINGS, perform, SENIOR_PRESET, startClock, takeBackPeriodStart } from '../..';
import { readLocalReceipt } from '../localReceipt';
import { freeCountText, freeGameReturned, freeGameTaken, mayBeginGame } from '../tier';

let ids = 0;
const context = { now: 1000, device: 'phone', newId: () => `id-${ids++}` };
const setup = { homeName: 'A', awayName: 'B', homeColor: '#ffffff', awayColor: '#000000', presetSnapshot: SENIOR_PRESET };
const draft = createMatch(setup, true, context);
const counted = { ...DEFAULT_SETTINGS, ...freeGameTaken(DEFAULT_SETTINGS, draft.game.id) };

test('a game that never started gives its slot back, once', () => {
    const after = { ...counted, ...freeGameReturned(counted, draft) };
    expect([freeCountText(counted), freeCountText(after)]).toEqual(['1 of 3', '0 of 3']);
    expect(freeGameReturned(after, draft)).toBeUndefined();
});

test('a start that was taken back still uses the slot', () => {
    const { match } = perform(perform(draft, startClock, context).match, takeBackPeriodStart, context);
    expect(match.game.status).toBe('draft');
    expect(freeGameReturned(counted, match)).toBeUndefined();
});

test('a free game from another device gives nothing back', () => {
    expect(freeGameReturned(counted, createMatch(setup, true, context))).toBeUndefined();
});

test('past a lowered limit only the paid tier begins games', () => {
    const over = { ...DEFAULT_SETTINGS, freeGamesUsed: 5 };
    expect([mayBeginGame(over), mayBeginGame({ ...over, isPaid: true }), freeCountText(over)]).toEqual([false, true, '3 of 3']);
});

test('a receipt is read whatever its case, spaces and dashes, and a wrong one is refused', () => {
    const receipt = 'local-0123abcd-0123-4567-89ab-0123456789ab';
    for (const typed of [` ${receipt.toUpperCase()}\n`, receipt.replaceAll('-', ' – '), receipt.slice(6)]) {
        expect(readLocalReceipt(typed)).toEqual({ value: receipt });
    }
    for (const typed of ['', `${receipt}0`, receipt.replace('0', 'o')]) expect(readLocalReceipt(typed).error).toMatch(/receipt/);
});

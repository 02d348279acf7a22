import { playReplay } from '../playReplay';
import { parseReplay } from '../replayFile';

const step = (t, period, action, more = {}) => ({ t, period, do: action, team: 'home', ...more });
const result = { disqualified: [], timeoutsLeft: { home: 3, away: 3 } };
const faultsOf = (fields) =>
    playReplay(parseReplay({ halfLengthSec: 600, extraHalves: 0, steps: [], checks: [], result, ...fields }));

test('a replay with breaks, advice, refusals and extra time plays through', () => {
    const steps = [
        step(0, 1, 'disqualify', { shirt: 3, when: 'beforeGame' }),
        step(10, 1, 'timeout'),
        step(20, 1, 'timeout'),
        step(30, 1, 'timeout', { refused: true }),
        step(40, 1, 'suspend', { shirt: 3, refused: true }),
        step(600, 1, 'goal'),
        step(600, 1, 'suspend', { shirt: 'official', when: 'break' }),
        step(600, 2, 'goal'),
        step(800, 2, 'suspend', { shirt: 'official', refused: true }),
        step(1200, 2, 'suspend', { shirt: 4, when: 'break' }),
        step(1210, 3, 'timeout'),
    ];
    const checks = [0, 600, 720, 800, 1319, 1320, 1800].map((t) => ({ t, home: [600, 1319].includes(t) ? 6 : 7, away: 7 }));
    const answers = { final: [2, 0], halfTime: [1, 0], disqualified: ['home 3'], timeoutsLeft: { home: 0, away: 3 } };
    expect(faultsOf({ extraHalves: 2, steps, checks, result: answers })).toEqual([]);
});

test('every answer that the rules disagree with is reported', () => {
    const steps = [step(5, 1, 'goal', { refused: true }), step(6, 1, 'extend', { shirt: 2 })];
    expect(faultsOf({ steps, checks: [{ t: 900, home: 6, away: 7 }], result: { ...result, final: [0, 0] } })).toEqual([
        't=5 goal home: recorded, but should be refused',
        't=6 extend home: That player has no suspension to extend',
        't=900 on court: found [7,7], expected [6,7]',
        'final score: found [1,0], expected [0,0]',
    ]);
});

test.each([
    [/steps\.0\.shirt/, { steps: [step(5, 1, 'suspend')] }],
    [/steps\.0\.do/, { steps: [step(5, 1, 'penalty')] }],
    [/between t=0 and t=600/, { steps: [step(601, 1, 'goal')] }],
    [/only 2 periods/, { steps: [step(1300, 3, 'goal')] }],
    [/steps\.1 .* out of order/, { steps: [step(9, 1, 'goal'), step(8, 1, 'goal')] }],
    [/after the end/, { checks: [{ t: 1201, home: 7, away: 7 }] }],
])('a malformed replay is refused: %s', (message, fields) => {
    expect(() => faultsOf(fields)).toThrow(message);
});

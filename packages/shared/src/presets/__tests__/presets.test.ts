import { BUILT_IN_PRESETS, readRuleFields, readSetup, rulesText, SENIOR_PRESET, submit, typedRulesOf } from '../..';

const senior = typedRulesOf(SENIOR_PRESET);

test('the built-in presets are the five formats, senior first', () => {
    expect(BUILT_IN_PRESETS.map((preset) => `${preset.id}: ${rulesText(preset)}`)).toEqual([
        'senior: 2 × 30 min · 7 a side · 2:00 suspensions · 3 × 60 s time-outs',
        'youth-25: 2 × 25 min · 7 a side · 2:00 suspensions · 3 × 60 s time-outs',
        'youth-20: 2 × 20 min · 7 a side · 2:00 suspensions · 3 × 60 s time-outs',
        'mini: 2 × 10 min · 5 a side · 1:00 suspensions · no time-outs',
        'free: 2 × 15 min · 7 a side · 2:00 suspensions · 1 × 60 s time-outs',
    ]);
});

test.each([...BUILT_IN_PRESETS, { ...SENIOR_PRESET, id: 'odd', halfLengthSec: 455 }])(
    '$id comes back from its form unchanged',
    (preset) => {
        expect(preset).toMatchObject(submit(readRuleFields(typedRulesOf(preset))).value);
    }
);

test.each([
    ['periods', 1, 4],
    ['halfLengthSec', 1, 60],
    ['suspensionSec', 30, 300],
    ['playersOnCourt', 3, 7],
    ['timeoutsPerTeam', 0, 5],
    ['timeoutSec', 15, 120],
])('%s takes %i to %i, and names that range for anything else', (field, min, max) => {
    const errorFor = (typed) => readRuleFields({ ...senior, [field]: String(typed) })[field].error;
    expect([min, max].map(errorFor)).toEqual([undefined, undefined]);
    for (const typed of [min - 1, max + 1, '', 'x']) expect(errorFor(typed)).toContain(`${min}–${max}`);
});

describe('the New game form', () => {
    const colors = { homeColor: '#ffffff', awayColor: '#000000' };
    const form = {
        ...colors,
        homeName: ' Lions ',
        awayName: 'Otters',
        competition: '',
        venue: 'Hall 2',
        preset: SENIOR_PRESET,
        rules: senior,
        startsAt: new Date(0),
    };

    test('gives a setup with the overridden rules', () => {
        const { value } = readSetup({ ...form, rules: { ...senior, halfLengthSec: '12,5' } });
        expect(value).toMatchObject({ homeName: 'Lions', competition: undefined, presetSnapshot: { halfLengthSec: 750 } });
    });

    test('reports every wrong field at once', () => {
        const { errors } = readSetup({ ...form, awayName: ' ', rules: { ...senior, playersOnCourt: '9' } });
        expect(errors).toEqual({ awayName: 'Enter a name of 1–40 characters', playersOnCourt: 'Enter 3–7 players' });
    });
});

import type { RulePreset } from './rulePreset';

export const SENIOR_PRESET: RulePreset = {
    id: 'senior',
    name: 'Senior',
    periods: 2,
    halfLengthSec: 1800,
    suspensionSec: 120,
    playersOnCourt: 7,
    timeoutsPerTeam: 3,
    timeoutSec: 60,
    builtIn: true,
};

export const BUILT_IN_PRESETS: readonly RulePreset[] = [
    SENIOR_PRESET,
    { ...SENIOR_PRESET, id: 'youth-25', name: 'Youth 12–16', halfLengthSec: 1500 },
    { ...SENIOR_PRESET, id: 'youth-20', name: 'Youth 8–12', halfLengthSec: 1200 },
    {
        ...SENIOR_PRESET,
        id: 'mini',
        name: 'Minihandball',
        halfLengthSec: 600,
        suspensionSec: 60,
        playersOnCourt: 5,
        timeoutsPerTeam: 0,
    },
    { ...SENIOR_PRESET, id: 'free', name: 'Free format', halfLengthSec: 900, timeoutsPerTeam: 1 },
];

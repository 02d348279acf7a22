import { PLACE_LENGTH, readName, readOptionalText } from '../input/text';
import { submit, type Submitted } from '../input/typed';
import { readRuleFields, type TypedRules } from '../presets/ruleFields';
import type { RuleField, RulePreset } from '../presets/rulePreset';
import type { Context } from './actions/action';
import type { Game, Match } from './records';

export type GameSetup = Pick<
    Game,
    'homeName' | 'awayName' | 'homeColor' | 'awayColor' | 'presetSnapshot' | 'competition' | 'venue' | 'startsAt'
>;

type TextField = 'homeName' | 'awayName' | 'competition' | 'venue';
export type SetupField = TextField | RuleField;

export interface TypedSetup extends Record<TextField | 'homeColor' | 'awayColor', string> {
    preset: RulePreset;
    rules: TypedRules;
    /** ISO 8601. */
    startsAt: string;
}

export function readSetup(typed: TypedSetup): Submitted<GameSetup, SetupField> {
    const form = submit({
        homeName: readName(typed.homeName),
        awayName: readName(typed.awayName),
        competition: readOptionalText(typed.competition, PLACE_LENGTH),
        venue: readOptionalText(typed.venue, PLACE_LENGTH),
        ...readRuleFields(typed.rules),
    });
    if (form.errors) return form;
    const { homeName, awayName, competition, venue, ...rules } = form.value;
    const { homeColor, awayColor, preset, startsAt } = typed;
    const presetSnapshot = { ...preset, ...rules };
    return {
        value: { homeName, awayName, homeColor, awayColor, competition, venue, presetSnapshot, startsAt },
    };
}

export function createMatch(setup: GameSetup, countsTowardFree: boolean, { now, device, newId }: Context): Match {
    const game: Game = {
        ...setup,
        id: newId(),
        createdAt: new Date(now).toISOString(),
        status: 'draft',
        period: 1,
        clockElapsedMs: 0,
        clockUpdatedAt: now,
        clockJumps: 0,
        extraTimes: 0,
        homeGoals: 0,
        awayGoals: 0,
        countsTowardFree,
        deviceOrigin: device,
        updatedAt: now,
    };
    return { game, events: [], undoSteps: [], acknowledged: [] };
}

export const startOf = (game: Game) => new Date(game.startsAt ?? game.createdAt);

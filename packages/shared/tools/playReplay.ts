import { isDeepStrictEqual } from 'node:util';
import * as rules from '../src';
import type { Replay, Step } from './replayFile';
import { planReplay, type Move } from './replayPlan';
import { Referee } from './referee';

/** How long the clock stands before each Start: no count may depend on it. */
const STOPPAGE_SEC = 47.3;

function askForTimeout(referee: Referee, { team, refused }: Step) {
    const { match, now } = referee;
    const timeout = rules.callTimeout(team, now);
    if (!referee.may(timeout) || !rules.timeoutAdvice(match, team, now)) return referee.attempt(timeout);
    referee.attempt(rules.stopClock());
    return refused ? undefined : referee.attempt(timeout);
}

function enter(referee: Referee, step: Step): rules.Refusal | undefined {
    if (!('shirt' in step)) return step.do === 'goal' ? referee.attempt(rules.addGoal(step.team)) : askForTimeout(referee, step);
    const { match, now } = referee;
    const offence = { team: step.team, who: step.shirt, mark: rules.markSecond(match.game, now) };
    if (step.do === 'extend') return referee.attempt(rules.extendReduction(offence));
    if (step.do === 'disqualify') return referee.attempt(rules.punish('disqualification', offence));
    const declined = step.refused && rules.benchAlreadySuspended(match, offence);
    return declined ? undefined : referee.attempt(rules.punish('suspension', offence));
}

function faultsOfStep(referee: Referee, step: Step): string[] {
    const entries = rules.entriesOf(referee.match).length;
    const refusal = enter(referee, step);
    referee.attempt(rules.acknowledgeThird);
    const name = `t=${step.t} ${step.do} ${step.team}`;
    if (step.refused) return rules.entriesOf(referee.match).length > entries ? [`${name}: recorded, but should be refused`] : [];
    return refusal ? [`${name}: ${rules.refusalText(refusal)}`] : [];
}

const differences = (name: string, found: unknown, expected: unknown) =>
    expected === undefined || isDeepStrictEqual(found, expected)
        ? []
        : [`${name}: found ${JSON.stringify(found)}, expected ${JSON.stringify(expected)}`];

function faultsOfMove(referee: Referee, move: Move): string[] {
    switch (move.kind) {
        case 'start':
            if (referee.phase !== 'running') referee.wait(STOPPAGE_SEC).tap(rules.startClock);
            return [];
        case 'wait':
            referee.wait(move.forSec);
            return differences('clock', referee.clock, rules.formatClock(move.untilSec * rules.SECOND));
        case 'endPeriod':
            referee.tap(rules.endPeriod);
            return [];
        case 'extraTime':
            referee.tap(rules.startExtraTime);
            return [];
        case 'step':
            return faultsOfStep(referee, move.step);
        case 'check':
            return differences(`t=${move.check.t} on court`, referee.onCourt, [move.check.home, move.check.away]);
    }
}

function faultsOfResult(match: rules.Match, result: Replay['result']): string[] {
    const pair = (score?: rules.Score) => score && [score.home, score.away];
    const disqualified = rules
        .disciplineOf(match)
        .offenders.filter(rules.isDisqualified)
        .map(({ team, who }) => `${team} ${who}`);
    const timeoutsLeft = { home: rules.timeoutsLeft(match, 'home'), away: rules.timeoutsLeft(match, 'away') };
    return [
        ...differences('final score', pair(rules.scoreOf(match)), result.final),
        ...differences('half-time score', pair(rules.halfTimeScoreOf(match)), result.halfTime),
        ...differences('disqualified', disqualified.sort(), [...result.disqualified].sort()),
        ...differences('time-outs left', timeoutsLeft, result.timeoutsLeft),
    ];
}

/** Plays a replay through the rules, and lists where they disagree with its answers. */
export function playReplay(replay: Replay): string[] {
    const referee = new Referee({ halfLengthSec: replay.halfLengthSec });
    const faults = planReplay(replay).flatMap((move) => faultsOfMove(referee, move));
    // A file may end after an odd extra half, where the game cannot be finished in the regular way.
    referee.tap(replay.extraHalves % 2 === 0 ? rules.finishGame : rules.abandonGame);
    return [...faults, ...faultsOfResult(referee.match, replay.result)];
}

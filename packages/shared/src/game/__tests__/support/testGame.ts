import * as rules from '../../..';
import { Referee } from '../../../../tools/referee';
import { decodeMatch, encodeMatch } from '../../../storage/matchFormat';

export function ms(clock: string) {
    const [minutes, seconds] = clock.split(':').map(Number);
    return (minutes * 60 + seconds) * 1000;
}

export const suspend = (team, who, mark?) => rules.punish('suspension', { team, who, mark });
export const redCard = (team, who, mark?) => rules.punish('disqualification', { team, who, mark });
export const extend = (team, who, mark?) => rules.extendReduction({ team, who, mark });
export const setClock = (clock: string, keepRemainders = false) => rules.correctClock({ toMs: ms(clock), keepRemainders });

/** A game on a fake wall clock, read the way the screen shows it. */
export class TestGame extends Referee {
    get game() {
        return this.match.game;
    }

    /** Rows such as `home 7 1:20`. */
    get panel() {
        const second = rules.currentSecondMs(this.game, this.now);
        return this.rows.map((row) => `${row.team} ${row.who} ${rules.formatClock(rules.remainderMs(row, second))}`);
    }

    get rows() {
        return rules.runningReductions(this.match, this.now);
    }

    /** Lines such as `10:00 home #7 1st suspension`. */
    get log() {
        return rules
            .timelineOf(this.match)
            .map((row) => `${rules.formatClock(row.entry.gameTimeMs)} ${row.entry.team} ${rules.entryText(this.game, row)}`);
    }

    get score() {
        return rules.scoreLabel(rules.scoreOf(this.match));
    }

    get bannerIsUp() {
        return rules.unacknowledgedThird(this.match) !== undefined;
    }

    /** The key of a line of the log; negative counts from the end. */
    keyAt(line: number) {
        return rules.timelineOf(this.match).at(line).key;
    }

    openPad() {
        return rules.markSecond(this.game, this.now);
    }

    /** Plays on to a time, through breaks and into extra time, and leaves the clock running. */
    playTo(clock: string) {
        for (;;) {
            if (this.phase === 'signalled') this.tap(rules.endPeriod);
            if (this.phase === 'fullTime') this.tap(rules.startExtraTime);
            if (this.phase !== 'running') this.tap(rules.startClock);
            const end = rules.periodEndMs(this.game);
            this.now += Math.min(ms(clock), end) - rules.playingTimeMs(this.game, this.now);
            if (ms(clock) <= end) return this;
        }
    }

    /** Waits as an open app does, waking at each milestone, and lists alerts such as `50 timeoutEnding`. */
    listen(seconds: number) {
        const [from, until] = [this.now, this.now + seconds * 1000];
        const heard = [];
        while (this.now < until) {
            const before = { match: this.match, now: this.now };
            this.now = Math.min(until, rules.nextMilestoneAt(this.match, this.now));
            heard.push(...rules.alertsBetween(before, this).map(({ kind }) => `${(this.now - from) / 1000} ${kind}`));
        }
        return heard;
    }

    /** The system ends the app; it is opened again with only what was stored. */
    restart() {
        const { value, problem } = decodeMatch(encodeMatch(this.match));
        if (problem) throw new Error(`The stored game is ${problem}`);
        this.match = value;
        return this;
    }
}

export const newGame = (changedRules = {}) => new TestGame(changedRules);
export const gameAt = (clock: string, changedRules = {}) => newGame(changedRules).playTo(clock);

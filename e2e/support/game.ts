import { expect } from '@playwright/test';
import type { Team, Who } from '../../packages/shared/src';
import type { Phone } from './phone';

export const clockText = (seconds: number) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
const secondsOf = (time: string) => time.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);

/** What a referee does and reads during a game. */
export class Game {
    constructor(readonly phone: Phone) {}

    /** From Home to the Game screen, with the clock not yet started. */
    async create({ home = 'Lions', away = 'Otters', preset = 'senior' } = {}) {
        await this.phone.tap('new-game');
        await this.phone.get('home-name').fill(home);
        await this.phone.get('away-name').fill(away);
        await this.phone.tap(`preset-${preset}`, 'create-game');
        await this.expectClock('0:00', 'stopped');
    }

    async throwOff(setup?: Parameters<Game['create']>[0]) {
        await this.create(setup);
        await this.start();
    }

    /** From Home and back, leaving a game that was abandoned after a minute. */
    async playBriefly(setup?: Parameters<Game['create']>[0]) {
        await this.throwOff(setup);
        await this.phone.skip(60);
        await this.chooseFromMenu('abandon-game');
        await this.phone.tap('summary-done');
    }

    async isRunning() {
        return (await this.phone.get('clock-toggle').innerText()).includes('Stop');
    }

    /** The clock stands for a second first, so that the tap is no bounce. */
    async start() {
        await this.phone.wait(1);
        await this.phone.tap('clock-toggle');
        await expect(this.phone.get('clock-toggle')).toContainText('Stop');
    }

    async stop() {
        await this.phone.tap('clock-toggle');
        await expect(this.phone.get('clock-toggle')).toContainText('Start');
    }

    /** Lets the running clock reach a time on its display. */
    async playTo(time: string) {
        await this.phone.skip(secondsOf(time) - secondsOf(await this.phone.get('clock').innerText()));
        await this.expectClock(time);
    }

    /** Plays the period out and confirms its end. */
    async endPeriodAt(time: string) {
        await this.playTo(time);
        await this.phone.tap('end-period');
    }

    async playToSecondHalf() {
        await this.endPeriodAt('30:00');
        await this.start();
    }

    async playToFullTime() {
        await this.playToSecondHalf();
        await this.endPeriodAt('60:00');
    }

    async openPad(team: Team, who: Who) {
        const keys = who === 'official' ? [who] : [...String(who)];
        await this.phone.tap(`suspend-${team}`, ...keys.map((key) => `pad-${key}`));
    }

    async suspend(team: Team, who: Who) {
        await this.openPad(team, who);
        await this.phone.tap('pad-suspend');
    }

    async disqualify(team: Team, who: Who) {
        await this.openPad(team, who);
        await this.phone.tap('pad-disqualify');
    }

    /** Suspends a player `times` times, each time after he has returned. */
    async suspendRepeatedly(team: Team, who: Who, times: number) {
        for (let given = 0; given < times; given++) {
            if (given > 0) await this.phone.skip(180);
            await this.suspend(team, who);
        }
    }

    /** Each Undo comes a second after the last, so that it is no bounce. */
    async undo(label: string) {
        await this.phone.wait(1);
        await expect(this.phone.get('undo')).toContainText(label);
        await this.phone.tap('undo');
    }

    /** Opens the correction sheet and types a time, without applying it. */
    async typeTime(time: string) {
        await this.phone.tap('clock');
        await this.phone.get('clock-input').fill(time);
    }

    async chooseFromMenu(testId: string, answer = 'confirm') {
        await this.phone.tap('game-menu', testId, answer);
    }

    /** From full time to the summary. */
    async finish() {
        await this.phone.tap('finish-game');
        await expect(this.phone.get('final-score')).toBeVisible();
    }

    /** The log's rows, latest first, each as "10:00 Goal Lions 1 : 0". */
    async readLog() {
        await this.phone.tap('open-log');
        await expect(this.phone.get('close-log')).toBeVisible();
        const rows = await this.phone.get('log-entry').allInnerTexts();
        await this.phone.tap('close-log');
        return rows.map((row) => row.replace(/\s+/g, ' ').trim());
    }

    async expectClock(time: string, state?: 'running' | 'stopped') {
        await expect(this.phone.get('clock')).toHaveText(time);
        if (state) await expect(this.phone.get('clock-toggle')).toContainText(state === 'running' ? 'Stop' : 'Start');
    }

    async expectScore(home: number, away: number) {
        await this.expectNumbers('score', home, away);
    }

    async expectOnCourt(home: number, away: number) {
        await this.expectNumbers('on-court', home, away);
    }

    async expectTimeoutsLeft(home: number, away: number) {
        await this.expectNumbers('timeout', home, away);
    }

    /** The panel from top to bottom, each row as "#7 1:30". */
    async expectPanel(...rows: string[]) {
        await expect(this.phone.get('reduction-who')).toHaveText(rows.map((row) => row.split(' ')[0]));
        await expect(this.phone.get('reduction-left')).toHaveText(rows.map((row) => row.split(' ')[1]));
    }

    private async expectNumbers(idPrefix: string, home: number, away: number) {
        await expect(this.phone.get(`${idPrefix}-home`)).toHaveText(new RegExp(`^\\D*${home}\\D*$`));
        await expect(this.phone.get(`${idPrefix}-away`)).toHaveText(new RegExp(`^\\D*${away}\\D*$`));
    }
}

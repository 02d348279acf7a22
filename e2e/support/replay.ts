import { expect } from '@playwright/test';
import type { Step } from '../../packages/shared/tools/replayFile';
import type { Move } from '../../packages/shared/tools/replayPlan';
import { clockText, type Game } from './game';

const PAD_KEYS = { suspend: 'pad-suspend', disqualify: 'pad-disqualify', extend: 'pad-extend' };

async function answerAdvice({ phone }: Game, { refused }: Step) {
    if (await phone.offers('confirm')) await phone.tap(refused ? 'cancel' : 'confirm');
}

async function callTimeout(game: Game, step: Step) {
    const { phone } = game;
    if (step.refused && !(await phone.offers(`timeout-${step.team}`))) return;
    await phone.tap(`timeout-${step.team}`);
    await answerAdvice(game, step);
    await phone.skip(60);
}

async function enter(game: Game, step: Step) {
    const { phone } = game;
    if (!('shirt' in step)) return step.do === 'goal' ? phone.tap(`goal-${step.team}`) : callTimeout(game, step);
    await game.openPad(step.team, step.shirt);
    if (step.refused && step.shirt !== 'official') {
        expect(await phone.offers(PAD_KEYS[step.do]), `t=${step.t}: ${step.do} is offered`).toBe(false);
        return phone.tap('pad-close');
    }
    await phone.tap(PAD_KEYS[step.do]);
    await answerAdvice(game, step);
    if (await phone.offers('banner-dismiss')) await phone.tap('banner-dismiss');
}

/** Makes one move of a replay's plan by taps. */
export async function makeMove(game: Game, move: Move) {
    switch (move.kind) {
        case 'start':
            return (await game.isRunning()) ? undefined : game.start();
        case 'wait':
            await game.phone.skip(move.forSec);
            return game.expectClock(clockText(move.untilSec));
        case 'endPeriod':
            return game.phone.tap('end-period');
        case 'extraTime':
            await game.phone.wait(1);
            return game.phone.tap('start-extra-time');
        case 'step':
            return enter(game, move.step);
        case 'check':
            return game.expectOnCourt(move.check.home, move.check.away);
    }
}

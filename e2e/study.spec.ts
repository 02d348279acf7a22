import { QUESTIONS } from '../packages/shared/src/study/bank';
import type { Phone } from './support/phone';
import { buy } from './support/purchase';
import { expect, test } from './support/test';

const DAY = 24 * 3600;

/** Answers the card on screen, and returns it with the place that its right option had. */
async function answer(phone: Phone, rightly: boolean) {
    const stem = await phone.get('study-stem').textContent();
    const question = QUESTIONS.find((candidate) => candidate.stem === stem)!;
    const shown = await phone.page.getByTestId(/^study-option-/).allTextContents();
    const place = shown.indexOf(question.options[question.correctIndex]);
    await phone.tap(`study-option-${rightly ? place : (place + 1) % shown.length}`);
    return { question, place };
}

test('check 10: the free tier has exactly 20 questions, and the rest show locked', async ({ phone }) => {
    await phone.tap('tab-study');
    await expect(phone.get('study-available')).toHaveText('20 available');
    await expect(phone.get('study-locked')).toContainText(`${QUESTIONS.length - 20} locked`);
    await phone.tap('study-locked');
    await expect(phone.get('upgrade-screen')).toBeVisible();
});

test('a full round, offline, is remembered and comes due again', async ({ phone }) => {
    await phone.goOffline();
    await phone.reopen({ path: '/study' });
    await expect(phone.get('study-due')).toHaveText('20 questions due');
    await phone.tap('study-start');
    const cards = [];
    for (let card = 1; card <= 20; card++) {
        await expect(phone.get('study-place')).toHaveText(`Question ${card} of 20`);
        const { question, place } = await answer(phone, card !== 3);
        await expect(phone.get('study-answer')).toContainText(card === 3 ? 'Wrong' : 'Correct');
        await expect(phone.get('study-answer')).toContainText(
            new RegExp(`Rule ${question.rule}: .* Article ${question.article}Summary: `)
        );
        await phone.tap(card === 3 ? 'grade-again' : 'grade-good');
        cards.push({ ...question, moved: place !== question.correctIndex });
    }
    expect(new Set(cards.filter(({ freeTier }) => freeTier).map(({ id }) => id)).size).toBe(20);
    expect(cards.some(({ moved }) => moved)).toBe(true);

    await phone.reopen({ path: '/study' });
    await expect(phone.get('study-due')).toHaveText(/^No questions due; next review at \d\d:\d\d on /);
    await expect(phone.get('study-start')).toBeDisabled();
    await phone.reopen({ path: '/study', after: DAY + 3600 });
    await expect(phone.get('study-due')).toHaveText('20 questions due');
    await expect(phone.get('study-progress')).toHaveText('20 studied · 0 new');
});

test('the paid tier has the whole bank, 20 cards a round', async ({ phone }) => {
    await buy(phone);
    await phone.reopen({ path: '/study' });
    await expect(phone.get('study-available')).toHaveText(`${QUESTIONS.length} available`);
    await expect(phone.get('study-locked')).toHaveCount(0);
    await phone.tap('study-start');
    await expect(phone.get('study-place')).toHaveText('Question 1 of 20');
});

test('the bank is not loaded on the way to a game, and during one a lock does not lead to Upgrade', async ({ phone, game }) => {
    const requested: string[] = [];
    phone.page.on('request', (request) => requested.push(request.url()));
    const isBankLoaded = () => requested.some((url) => url.includes('questionBank'));
    await phone.page.reload();
    await game.throwOff();
    expect(isBankLoaded()).toBe(false);
    await phone.tap('leave-game', 'tab-study', 'study-locked');
    expect(isBankLoaded()).toBe(true);
    await expect(phone.get('notice')).toContainText('Not available');
    await expect(phone.get('upgrade-screen')).toHaveCount(0);
});

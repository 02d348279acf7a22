import type { Phone } from './support/phone';
import { expect, test } from './support/test';

const choice = (phone: Phone, name: string) => phone.page.getByRole('radio', { name });

async function addCupPreset(phone: Phone) {
    await phone.tap('tab-settings', 'open-presets', 'new-preset');
    await phone.get('preset-name').fill('Cup');
    await phone.get('rule-playersOnCourt').fill('6');
    await phone.tap('save-preset');
    await expect(choice(phone, 'Cup')).toContainText('6 a side');
}

test('check 11: nine players on court blocks Save with the range', async ({ phone }) => {
    await addCupPreset(phone);
    await phone.tap('edit-preset');
    await phone.get('rule-playersOnCourt').fill('9');
    await phone.tap('save-preset');
    await expect(phone.get('rule-playersOnCourt-error')).toHaveText('Enter 3–7 players');
    await phone.reopen({ path: '/presets' });
    await expect(choice(phone, 'Cup')).toContainText('6 a side');
});

test('a built-in preset is duplicated, not edited', async ({ phone }) => {
    await phone.tap('tab-settings', 'open-presets', 'duplicate-mini');
    await phone.get('rule-halfLengthSec').fill('7,5');
    await phone.tap('save-preset');
    await expect(choice(phone, 'Minihandball copy')).toContainText('2 × 7:30 min · 5 a side');
    await expect(phone.get('default-mini')).toContainText('2 × 10 min');
    await expect(phone.get('edit-preset')).toHaveCount(1);
});

test('the default fills New game, and a game keeps its rules when the preset is deleted', async ({ phone, game }) => {
    await addCupPreset(phone);
    await choice(phone, 'Cup').click();
    await phone.reopen();
    await phone.tap('new-game');
    await expect(choice(phone, 'Cup')).toBeChecked();
    await phone.get('home-name').fill('Lions');
    await phone.get('away-name').fill('Otters');
    await phone.tap('create-game', 'leave-game', 'tab-settings', 'open-presets', 'delete-preset', 'confirm');
    await expect(phone.get('default-senior')).toBeChecked();
    await phone.reopen();
    await game.expectOnCourt(6, 6);
});

test('a half-typed preset is lost only after a question', async ({ phone }) => {
    await phone.tap('tab-settings', 'open-presets', 'new-preset');
    await phone.get('preset-name').fill('Cu');
    await phone.page.goBack();
    await phone.tap('new-preset');
    await expect(phone.get('preset-name')).toHaveValue('Cu');

    await phone.page.getByRole('link', { name: 'Rule presets, back' }).click();
    await phone.wait(1);
    await phone.tap('cancel');
    await expect(phone.get('preset-name')).toHaveValue('Cu');

    await phone.wait(1);
    await phone.tap('leave-preset', 'confirm', 'new-preset');
    await expect(phone.get('preset-name')).toBeEmpty();
});

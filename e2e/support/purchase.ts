import { expect } from '@playwright/test';
import type { Phone } from './phone';

async function leaveReceipt(phone: Phone) {
    const receipt = await phone.get('receipt').innerText();
    await phone.tap('purchase-done', 'tab-games');
    await expect(phone.get('new-game')).toBeVisible();
    return receipt;
}

/** From any tab, with no game under way, to the Games tab on the paid tier. Returns the receipt. */
export async function buy(phone: Phone) {
    await phone.tap('tab-settings', 'open-upgrade', 'buy');
    return leaveReceipt(phone);
}

/** As `buy`, but with the purchase of another device. */
export async function restore(phone: Phone, receipt: string) {
    await phone.tap('tab-settings', 'open-restore');
    await phone.get('receipt-input').fill(receipt);
    await phone.tap('restore');
    return leaveReceipt(phone);
}

/** From any tab on the paid tier to the Games tab. */
export async function readReceipt(phone: Phone) {
    await phone.tap('tab-settings', 'open-receipt');
    return leaveReceipt(phone);
}

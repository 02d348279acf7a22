import type { Billing, PurchaseResult } from '../../services/billing/billing';
import { createLocalBilling, type LocalAnswer } from '../../services/billing/localBilling';
import { changeSettings } from '../settings/preferencesSlice';
import type { AppThunk } from '../store';

/** The store in use. An app store's own billing would take its place here. */
export const openBilling =
    (answer: LocalAnswer): AppThunk<Billing> =>
    (_dispatch, _getState, { context }) =>
        createLocalBilling(answer, context().newId);

/** Unlocks the paid tier if the store agrees. Resolves to the store's message if it refuses. */
export const settlePurchase =
    (request: Promise<PurchaseResult>): AppThunk<Promise<string | undefined>> =>
    async (dispatch) => {
        const result = await request;
        if (result.outcome === 'purchased') dispatch(changeSettings({ isPaid: true, purchaseReceiptId: result.receiptId }));
        return result.outcome === 'refused' ? result.message : undefined;
    };

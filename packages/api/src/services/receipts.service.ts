import { isLocalReceipt } from '@handball/shared/src/sync';

/** Checks one store's receipts. */
export interface ReceiptVerifier {
    /** The id of the purchase, the same from every device that shows it; nothing if this store does not vouch for it. */
    purchaseOf(receipt: string): Promise<string | undefined>;
}

/** The local Billing charges nothing, so anyone can make such a receipt. Knowing it is all that guards its data. */
export const localReceipts: ReceiptVerifier = {
    purchaseOf: async (receipt) => (isLocalReceipt(receipt) ? receipt : undefined),
};

export type PurchaseResult =
    | { outcome: 'purchased'; receiptId: string }
    | { outcome: 'cancelled' }
    /** `message` is the store's own, and is shown as it is. */
    | { outcome: 'refused'; message: string };

/** A store that sells the paid tier. */
export interface Billing {
    /** Ready to show, with its currency. */
    getPrice(): Promise<string>;
    buy(): Promise<PurchaseResult>;
    /** A store that has no accounts finds the purchase by its receipt. */
    restore(typedReceipt?: string): Promise<PurchaseResult>;
}

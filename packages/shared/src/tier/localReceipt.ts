import type { Typed } from '../input/typed';

const RECEIPT = /^(?:local)?([0-9a-f]{8})([0-9a-f]{4})([0-9a-f]{4})([0-9a-f]{4})([0-9a-f]{12})$/;

export const localReceipt = (uuid: string) => `local-${uuid}`;

/** A receipt as someone copies it from another screen: case, spaces and dashes do not matter. */
export function readLocalReceipt(typed: string): Typed<string> {
    const bare = typed.toLowerCase().replace(/[\s\p{Pd}\p{Cf}]/gu, '');
    if (bare === '') return { error: 'Enter the receipt that the other device shows under Settings, Purchase' };
    const groups = RECEIPT.exec(bare)?.slice(1);
    if (!groups) return { error: 'A receipt is “local-” and 32 more characters: digits and the letters a–f' };
    return { value: localReceipt(groups.join('-')) };
}

import { SyncFailure } from '@handball/shared/src/sync';
import { createHash, randomBytes } from 'node:crypto';
import type { Database } from '../config/database';
import type { ReceiptVerifier } from './receipts.service';

// Tokens and purchase ids are long and random, so a plain hash cannot be reversed by guessing.
const hashOf = (secret: string) => createHash('sha256').update(secret).digest('hex');

export type Tokens = ReturnType<typeof createTokens>;

export function createTokens(database: Database, verifiers: ReceiptVerifier[]) {
    async function verify(receipt: string) {
        for (const verifier of verifiers) {
            const purchase = await verifier.purchaseOf(receipt);
            if (purchase) return hashOf(purchase);
        }
        throw new SyncFailure(403, 'The purchase could not be verified');
    }

    return {
        /** A device has one token: a new one ends the last. */
        async issue(receipt: string, deviceId: string) {
            const purchaseId = await verify(receipt);
            const token = randomBytes(32).toString('base64url');
            await database.query('INSERT INTO purchases (id) VALUES ($1) ON CONFLICT DO NOTHING', [purchaseId]);
            await database.query(
                `INSERT INTO devices (purchase_id, device_id, token_hash) VALUES ($1, $2, $3)
                 ON CONFLICT (purchase_id, device_id) DO UPDATE SET token_hash = excluded.token_hash`,
                [purchaseId, deviceId, hashOf(token)]
            );
            return token;
        },

        async purchaseIdOf(token: string) {
            const { rows } = await database.query<{ purchase_id: string }>(
                'SELECT purchase_id FROM devices WHERE token_hash = $1',
                [hashOf(token)]
            );
            return rows[0]?.purchase_id;
        },
    };
}

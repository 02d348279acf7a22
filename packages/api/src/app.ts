import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import type { Database } from './config/database';
import type { ServerSettings } from './config/env';
import { answerFailure } from './middleware/answerFailure';
import { syncRoutes } from './routes/sync.routes';
import { localReceipts } from './services/receipts.service';
import { createRecords } from './services/records.service';
import { createTokens } from './services/tokens.service';

export function createApp(database: Database, settings: ServerSettings) {
    const verifiers = settings.ACCEPT_LOCAL_RECEIPTS === '1' ? [localReceipts] : [];
    return (
        express()
            .set('trust proxy', settings.TRUST_PROXY)
            .set('etag', false)
            .use(helmet())
            // Any origin may call: there are no cookies, and nothing is served without a token.
            .use(cors({ maxAge: 7200 }))
            .get('/health', async (_, response) => {
                await database.query('SELECT 1');
                response.json({ status: 'ok' });
            })
            .use('/sync', syncRoutes(createTokens(database, verifiers), createRecords(database)))
            .use((_, response) => void response.status(404).json({ error: 'No such route' }))
            .use(answerFailure)
    );
}

import { MAX_PUSH_BYTES } from '@handball/shared/src/sync';
import { json, Router } from 'express';
import { rateLimit } from 'express-rate-limit';
import { createSyncController } from '../controllers/sync.controller';
import { requireDevice } from '../middleware/requireDevice';
import type { Records } from '../services/records.service';
import type { Tokens } from '../services/tokens.service';

const perMinute = (limit: number) =>
    rateLimit({ windowMs: 60_000, limit, message: { error: 'Too many requests; try again in a minute' } });

export function syncRoutes(tokens: Tokens, records: Records) {
    const controller = createSyncController(tokens, records);
    const device = requireDevice(tokens);
    const body = json({ limit: MAX_PUSH_BYTES });
    return Router()
        .use(perMinute(3000))
        .use((_, response, next) => {
            response.set('Cache-Control', 'no-store');
            next();
        })
        .post('/token', perMinute(120), body, controller.token)
        .post('/push', device, body, controller.push)
        .get('/pull', device, controller.pull)
        .delete('/', device, controller.erase);
}

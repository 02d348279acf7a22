import { SyncFailure } from '@handball/shared/src/sync';
import type { NextFunction, Request, Response } from 'express';
import type { Tokens } from '../services/tokens.service';

export type DeviceResponse = Response<unknown, { purchaseId: string }>;

export const requireDevice = (tokens: Tokens) => async (request: Request, response: DeviceResponse, next: NextFunction) => {
    const token = /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
    const purchaseId = token && (await tokens.purchaseIdOf(token));
    if (!purchaseId) throw new SyncFailure(401, token ? 'The token is not known' : 'A bearer token is required');
    response.locals.purchaseId = purchaseId;
    next();
};

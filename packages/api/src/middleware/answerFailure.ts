import { SyncFailure } from '@handball/shared/src/sync';
import type { NextFunction, Request, Response } from 'express';

type Thrown = Error & { status?: number; type?: string; code?: string };

// The parser's and the database's own messages quote what was sent, so neither is passed on or logged.
function failureOf(error: Thrown): SyncFailure {
    if (error instanceof SyncFailure) return error;
    if (error.type === 'entity.too.large') return new SyncFailure(413, 'The body is too large: a push is at most 1 MB');
    if (error.type === 'entity.parse.failed') return new SyncFailure(400, 'The body is not valid JSON');
    if (error.status && error.status < 500) return new SyncFailure(error.status, 'The body could not be read as JSON in UTF-8');
    return new SyncFailure(500, 'The server failed; try again');
}

export function answerFailure(error: Thrown, request: Request, response: Response, _next: NextFunction) {
    const { status, message, rejected } = failureOf(error);
    if (status === 500) console.error(`${request.method} ${request.path} failed: ${error.code ?? error.name}`);
    response.status(status).json({ error: message, rejected: rejected.length > 0 ? rejected : undefined });
}

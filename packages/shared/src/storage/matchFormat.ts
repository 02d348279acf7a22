import { z } from 'zod/v3';
import { gameSchema, matchSchema, type Game, type GameEvent, type Match } from '../game/records';
import { punishmentTotals } from '../game/timeline';
import { encodeVersioned, versionedDecoder, type Format } from './versioned';

const VERSION = 1;

const listingSchema = z.object({
    game: gameSchema,
    totals: z.object({ suspensions: z.number().int().min(0), disqualifications: z.number().int().min(0) }),
});

/** What lists and statistics need of a game, without its log. */
export type Listing = z.infer<typeof listingSchema>;

export const listingOf = (match: Match): Listing => ({ game: match.game, totals: punishmentTotals(match) });

// Rows that leave out what the game implies take 40% of the room of whole events; a browser has little of it.
function rowOf(event: GameEvent, game: Game) {
    const { id, type, period, gameTimeMs, createdAt, ...rest } = event;
    const unusual = {
        ...rest,
        gameId: undefined,
        updatedAt: rest.updatedAt === createdAt ? undefined : rest.updatedAt,
        deviceOrigin: rest.deviceOrigin === game.deviceOrigin ? undefined : rest.deviceOrigin,
        deleted: rest.deleted || undefined,
    };
    return [id, type, period, gameTimeMs, createdAt, unusual];
}

// Each tap writes the whole game, in which all events but one are the same objects as before.
const knownRows = new WeakMap<GameEvent, unknown[]>();

function rememberedRowOf(event: GameEvent, game: Game) {
    if (!knownRows.has(event)) knownRows.set(event, rowOf(event, game));
    return knownRows.get(event);
}

function eventOf([id, type, period, gameTimeMs, createdAt, unusual]: unknown[], game: Game) {
    const implied = { gameId: game.id, updatedAt: createdAt, deviceOrigin: game.deviceOrigin, deleted: false };
    return { ...implied, ...(unusual as object), id, type, period, gameTimeMs, createdAt };
}

const storedSchema = listingSchema.extend({ events: z.array(z.custom<unknown[]>(Array.isArray)) }).passthrough();

export const encodeMatch = (match: Match) =>
    encodeVersioned(VERSION, {
        ...listingOf(match),
        ...match,
        events: match.events.map((event) => rememberedRowOf(event, match.game)),
    });

export const decodeMatch = versionedDecoder(VERSION, (data): Match => {
    const stored = storedSchema.parse(data);
    return matchSchema.parse({ ...stored, events: stored.events.map((row) => eventOf(row, stored.game)) });
});

/** Validates only what a list shows. The log is validated when the game is opened. */
export const decodeListing = versionedDecoder(VERSION, (data) => listingSchema.parse(data));

export const matchFormat: Format<Match> = { encode: encodeMatch, decode: decodeMatch };

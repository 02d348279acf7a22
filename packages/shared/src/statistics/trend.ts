import { startOf } from '../game/createMatch';
import { MINUTE } from '../game/time';
import { groupsOf, type Group } from '../groups';
import type { Listing } from '../storage/matchFormat';

const MOST_SINGLE_GAMES = 24;
/** Ten seasons still fit by the quarter. */
const MOST_SLOTS = 44;
const DAY = 24 * 60 * MINUTE;

export type TrendStep = 'game' | 'day' | 'week' | 'month' | 'quarter' | 'year';

export interface Stretch {
    /** Its place on the time axis: 0 for the first and 1 for the last, or the middle when it is alone. */
    position: number;
    games: Group<Listing>;
}

const dayOf = (date: Date) => Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY;
const monthOf = (date: Date) => date.getFullYear() * 12 + date.getMonth();

/** Numbers the local calendar, finest first. Day 0 was a Thursday, and weeks begin on Monday. */
const SLOT_OF = {
    day: dayOf,
    week: (date: Date) => Math.floor((dayOf(date) + 3) / 7),
    month: monthOf,
    quarter: (date: Date) => Math.floor(monthOf(date) / 3),
    year: (date: Date) => date.getFullYear(),
};

function finestStep(first: Date, last: Date) {
    const steps = Object.keys(SLOT_OF) as (keyof typeof SLOT_OF)[];
    return steps.find((step) => SLOT_OF[step](last) - SLOT_OF[step](first) < MOST_SLOTS) ?? 'year';
}

/** Games in order of time: one by one while they are few, and then by the finest step of the calendar that a chart can show. */
export function stretchesOf(listings: readonly Listing[]): { step: TrendStep; stretches: Stretch[] } {
    const dated = listings
        .map((listing) => ({ listing, start: startOf(listing.game) }))
        .sort((a, b) => a.start.getTime() - b.start.getTime() || a.listing.game.createdAt.localeCompare(b.listing.game.createdAt));
    const [first, last] = [dated[0], dated.at(-1)];
    if (!first || !last) return { step: 'game', stretches: [] };

    const step = dated.length <= MOST_SINGLE_GAMES ? 'game' : finestStep(first.start, last.start);
    const slotOf = (start: Date, index: number) => (step === 'game' ? index : SLOT_OF[step](start));
    const firstSlot = slotOf(first.start, 0);
    const span = slotOf(last.start, dated.length - 1) - firstSlot;
    const slotted = dated.map(({ listing, start }, index) => ({ listing, slot: slotOf(start, index) - firstSlot }));
    const stretches = groupsOf(slotted, ({ slot }) => slot).map(([head, ...rest]): Stretch => ({
        position: span === 0 ? 0.5 : head.slot / span,
        games: [head.listing, ...rest.map(({ listing }) => listing)],
    }));
    return { step, stretches };
}

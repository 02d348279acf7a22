export interface WriterEvents {
    onGained(): void;
    /** Another window writes, from the start or because it took over. */
    onElsewhere(): void;
}

export interface WriterClaim {
    takeOver(): void;
    release(): void;
}

/** A phone runs one copy of the app, which is always the writer. */
export function claimSoleWriter(_name: string, events: WriterEvents): WriterClaim {
    events.onGained();
    return { takeOver: events.onGained, release: () => undefined };
}

export interface LinkListener {
    onMessage(text: string): void;
    /** The other device may be within reach: the link has just opened, or has come back. */
    onConnected(): void;
}

/** One end of the way between phone and watch. It may drop, delay, repeat and reorder messages, but never cuts one short. */
export interface WatchLink {
    /** Never throws. What cannot be sent is dropped. */
    send(text: string): void;
    /** Returns what closes the link again. */
    open(listener: LinkListener): () => void;
}

import type { WatchLink } from './watchLink';

/** No native transport exists yet. An adapter for Wear OS's Data Layer goes here; see docs/watch.md. */
export const platformLink: WatchLink | undefined = undefined;

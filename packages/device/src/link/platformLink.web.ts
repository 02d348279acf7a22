import type { WatchLink } from './watchLink';

let channel: BroadcastChannel | undefined;

/** The loopback between two windows of one browser. A message to a closed window is lost, as it is out of range. */
export const platformLink: WatchLink | undefined = {
    send: (text) => channel?.postMessage(text),
    open(listener) {
        channel = new BroadcastChannel('handball/watch-link');
        channel.onmessage = ({ data }) => listener.onMessage(data);
        listener.onConnected();
        return () => {
            channel?.close();
            channel = undefined;
        };
    },
};

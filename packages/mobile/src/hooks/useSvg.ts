import { useEffect, useState } from 'react';

type SvgLibrary = typeof import('react-native-svg');

let loaded: SvgLibrary | undefined;

/** react-native-svg, once it has loaded. It is a chunk of its own, so that a game never waits for it. */
export function useSvg(): SvgLibrary | undefined {
    const [library, setLibrary] = useState(loaded);
    useEffect(() => {
        import('react-native-svg').then(
            (arrived) => setLibrary((loaded = arrived)),
            // Thrown while rendering, it reaches the screen's boundary.
            (error: unknown) =>
                setLibrary(() => {
                    throw error;
                })
        );
    }, []);
    return library;
}

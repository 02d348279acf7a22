import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** A native scroll view follows every drag, and reports where it came to rest, by itself. */
export function useBrowserTurning(_wheel: RefObject<ScrollView | null>, _onTurned: (offset: number) => void) {}

import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

const TAP_SLACK = 4;

/** A browser does not scroll under a dragging mouse, and React Native Web reports the end of a scroll only after a wait. */
export function useBrowserTurning(wheel: RefObject<ScrollView | null>, onTurned: (offset: number) => void) {
    const report = useEffectEvent(onTurned);
    useEffect(() => {
        const node: HTMLElement = wheel.current?.getScrollableNode();
        const listening = new AbortController();
        const options = { signal: listening.signal, capture: true };
        let grip: { y: number; offset: number } | undefined;
        let dragged = false;

        function take({ pointerType, clientY }: PointerEvent) {
            grip = pointerType === 'mouse' ? { y: clientY, offset: node.scrollTop } : undefined;
            dragged = false;
        }
        function drag({ clientY }: PointerEvent) {
            if (!grip) return;
            dragged ||= Math.abs(clientY - grip.y) > TAP_SLACK;
            if (dragged) node.scrollTop = grip.offset + grip.y - clientY;
        }
        // Letting go must not pick the number that happens to lie under the pointer.
        function swallowClick(event: MouseEvent) {
            if (dragged) event.stopPropagation();
        }

        node.addEventListener('scroll', () => report(node.scrollTop), options);
        node.addEventListener('pointerdown', take, options);
        node.addEventListener('click', swallowClick, options);
        window.addEventListener('pointermove', drag, options);
        window.addEventListener('pointerup', () => (grip = undefined), options);
        return () => listening.abort();
    }, [wheel]);
}

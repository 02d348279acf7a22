import { act, useAllowed } from '@handball/device';
import { startClock, stopClock } from '@handball/shared';
import { useWatchDispatch } from '../../state/store';
import { COLORS } from '../../styles/theme';
import { WatchKey } from '../common/WatchKey';

const STOP = stopClock();

export function ClockToggle() {
    const dispatch = useWatchDispatch();
    const running = useAllowed(STOP);
    const canStart = useAllowed(startClock);
    return (
        <WatchKey
            testID="clock-toggle"
            label={running ? 'Stop' : 'Start'}
            size={20}
            fill={canStart ? COLORS.attention : COLORS.key}
            guard="once"
            disabled={!running && !canStart}
            onPress={() => dispatch(act(running ? STOP : startClock))}
        />
    );
}

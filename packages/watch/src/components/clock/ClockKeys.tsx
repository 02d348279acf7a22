import { act, Ticking, useAllowed, useGame } from '@handball/device';
import { breakText, endPeriod, finishGame, phaseOf, startExtraTime, type Action } from '@handball/shared';
import { StyleSheet } from 'react-native';
import { useWatchDispatch } from '../../state/store';
import { COLORS } from '../../styles/theme';
import { WatchKey, WatchKeyRow } from '../common/WatchKey';
import { WatchText } from '../common/WatchText';
import { ClockToggle } from './ClockToggle';

/** "End period" lies beside Start, never in its place, so that a second tap cannot begin the next period. */
export function ClockKeys() {
    const phase = useGame(({ game }, now) => phaseOf(game, now));
    return (
        <WatchKeyRow>
            <StepKey testID="end-period" label={'End\nperiod'} action={endPeriod} fill={COLORS.attention} />
            <StepKey testID="start-extra-time" label={'Extra\ntime'} action={startExtraTime} />
            {phase === 'break' && (
                <WatchText testID="break-countdown" digits size={15} style={styles.countdown}>
                    <Ticking text={breakText} />
                </WatchText>
            )}
            {phase === 'fullTime' ? (
                <StepKey testID="finish-game" label="Finish" action={finishGame} fill={COLORS.attention} />
            ) : (
                <ClockToggle />
            )}
        </WatchKeyRow>
    );
}

/** On screen only while its action is possible. */
function StepKey({ action, ...key }: { testID: string; label: string; action: Action; fill?: string }) {
    const dispatch = useWatchDispatch();
    return useAllowed(action) && <WatchKey {...key} size={14} guard="closing" onPress={() => dispatch(act(action))} />;
}

const styles = StyleSheet.create({
    countdown: { flex: 1 },
});

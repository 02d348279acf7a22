import { readNow, useAwakeDisplay, useGame } from '@handball/device';
import { markSecond, unacknowledgedThird, type PadMark } from '@handball/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWatchDispatch } from '../../state/store';
import { AddSuspension } from '../add/AddSuspension';
import { ClockScreen } from '../clock/ClockScreen';
import { SuspensionsScreen } from '../suspensions/SuspensionsScreen';
import { ThirdSuspensionWarning } from '../suspensions/ThirdSuspensionWarning';
import { ScreenKeys, type Screen } from './ScreenKeys';

export function GameFace() {
    useAwakeDisplay();
    const dispatch = useWatchDispatch();
    const third = useGame(unacknowledgedThird);
    const [{ screen, mark }, setShown] = useState<{ screen: Screen; mark?: PadMark }>({ screen: 'clock' });
    const [visits, setVisits] = useState(0);

    // As on the phone, a suspension dates from the tap that began it.
    function show(next: Screen) {
        setShown({ screen: next, mark: dispatch(readNow(({ game }, now) => markSecond(game, now))) });
        setVisits(visits + 1);
    }

    if (third) return <ThirdSuspensionWarning entry={third} />;
    return (
        <>
            <View style={styles.screen}>
                {screen === 'clock' && <ClockScreen />}
                {screen === 'suspensions' && <SuspensionsScreen />}
                {screen === 'add' && <AddSuspension key={visits} mark={mark} onAdded={() => show('suspensions')} />}
            </View>
            <ScreenKeys shown={screen} onShow={show} />
        </>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
});

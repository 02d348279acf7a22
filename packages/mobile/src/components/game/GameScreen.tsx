import { SCOREBOARD, useAwakeDisplay, useGame } from '@handball/device';
import { unacknowledgedThird } from '@handball/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { GAP } from '../../styles/theme';
import { SaveWarning } from '../common/SaveWarning';
import { ClockFace } from './board/ClockFace';
import { ReductionPanel } from './board/ReductionPanel';
import { TeamStandings } from './board/TeamStandings';
import { TopBar } from './board/TopBar';
import { MainRow } from './controls/MainRow';
import { NoticeStrip } from './controls/NoticeStrip';
import { TeamKeys } from './controls/TeamKeys';
import { showsStandings, SizesContext, sizesFor } from './gameLayout';
import { OpenSheet, type Sheet } from './sheets/OpenSheet';
import { PocketLock } from './sheets/PocketLock';
import { ThirdSuspensionBanner } from './sheets/ThirdSuspensionBanner';

const leave = () => router.dismissTo('/');

export function GameScreen() {
    const { colors } = useTheme();
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const [sheet, setSheet] = useState<Sheet>();
    const [locked, setLocked] = useState(false);
    const third = useGame(unacknowledgedThird);
    const close = () => setSheet(undefined);
    useAwakeDisplay();
    useBackButton(() => !locked && !third && (sheet ? close() : leave()));

    const wide = width > height;
    // The pad and the banner take the keys' place. The other sheets need the panel's too, unless it has its own column.
    const coversPanel = !wide && !third && sheet !== undefined && sheet.kind !== 'pad';
    const sizes = sizesFor(height - insets.top - insets.bottom, !wide && !third && sheet?.kind === 'pad');
    const lock = () => {
        close();
        setLocked(true);
    };

    return (
        <SizesContext value={sizes}>
            <View
                role="main"
                style={[
                    styles.screen,
                    wide && styles.columns,
                    { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
                ]}
            >
                <View style={!coversPanel && styles.fill}>
                    <SaveWarning />
                    <TopBar blocked={locked || third !== undefined} onLeave={leave} onLock={lock} onOpen={setSheet} />
                    <ClockFace disabled={locked || third !== undefined} onPress={() => setSheet({ kind: 'correction' })} />
                    <View style={!showsStandings(sizes) && styles.hidden}>
                        <TeamStandings />
                    </View>
                    <View
                        style={[
                            styles.fill,
                            { backgroundColor: colors.background },
                            wide && { paddingBottom: insets.bottom },
                            coversPanel && styles.hidden,
                        ]}
                    >
                        <ReductionPanel />
                    </View>
                </View>
                <View
                    style={[
                        styles.keys,
                        (wide || coversPanel) && styles.fill,
                        wide && styles.keyColumn,
                        { backgroundColor: colors.background, paddingBottom: insets.bottom + 8 },
                    ]}
                >
                    {third && <ThirdSuspensionBanner entry={third} />}
                    {sheet && !third && <OpenSheet sheet={sheet} onClose={close} />}
                    <View style={[styles.stack, (sheet || third) && styles.hidden]}>
                        <NoticeStrip />
                        <TeamKeys onOpenPad={setSheet} />
                    </View>
                    <MainRow openPad={sheet?.kind === 'pad' ? sheet.mark : undefined} />
                </View>
                {locked && <PocketLock wide={wide} onUnlock={() => setLocked(false)} />}
            </View>
        </SizesContext>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: SCOREBOARD.navy },
    columns: { flexDirection: 'row' },
    fill: { flex: 1 },
    keys: { justifyContent: 'flex-end', gap: GAP, paddingHorizontal: 8, paddingTop: GAP },
    // As narrow as the pad's six keys allow.
    keyColumn: { minWidth: 344 },
    stack: { gap: GAP },
    hidden: { display: 'none' },
});

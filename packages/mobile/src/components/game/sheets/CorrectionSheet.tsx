import { act, Ticking, useGame } from '@handball/device';
import {
    chooseDisplay,
    correctClock,
    correctionPreviewText,
    disciplineOf,
    formatClock,
    isPeriodOpen,
    periodEndMs,
    readCorrection,
    refusalText,
    SECOND,
    type Correction,
} from '@handball/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useAct } from '../../../hooks/useAct';
import { useAppDispatch } from '../../../state/hooks';
import { FormField } from '../../common/FormField';
import { GameKey } from '../GameKey';
import { GameText } from '../GameText';
import { KeyRow, share } from '../KeyRow';
import { SheetFrame } from './SheetFrame';

const NUDGES_SEC = [-10, -1, 1, 10];

export function CorrectionSheet({ onClose }: { onClose: () => void }) {
    const { colors } = useTheme();
    const dispatch = useAppDispatch();
    const game = useGame((match) => match.game);
    const anySuspension = useGame((match) => disciplineOf(match).reductions.length > 0);
    const [typed, setTyped] = useState('');
    const [nudgeMs, setNudgeMs] = useState(0);
    const [keepRemainders, setKeepRemainders] = useState(false);
    const [error, setError] = useState<string>();
    const read = readCorrection(game, typed, nudgeMs);
    const correction: Correction = { ...(read.value ?? { byMs: 0 }), keepRemainders };
    const ink = { color: colors.onSurface };

    const type = (text: string) => {
        setTyped(text);
        setNudgeMs(0);
        setError(undefined);
    };
    const apply = () => {
        if (read.error !== undefined) return setError(read.error);
        const refusal = typed.trim() === '' && nudgeMs === 0 ? undefined : dispatch(act(correctClock(correction)));
        if (refusal) setError(refusalText(refusal));
        else onClose();
    };

    if (!isPeriodOpen(game)) {
        return (
            <SheetFrame title="Correct the clock" closeID="close-correction" onClose={onClose}>
                <GameText style={[styles.preview, ink]}>
                    The clock is corrected inside a period. Start the next one, or take back the end of the last in the menu.
                </GameText>
                <DisplayChoice />
            </SheetFrame>
        );
    }
    return (
        <SheetFrame
            title="Correct the clock"
            closeID="close-correction"
            onClose={onClose}
            action={
                <GameKey testID="clock-apply" label="Apply" tone="attention" guard="closing" style={styles.apply} onPress={apply} />
            }
        >
            <FormField
                testID="clock-input"
                label="Time on the hall's clock"
                placeholder="41:10 or 4110"
                keyboardType="decimal-pad"
                value={typed}
                error={error}
                onChangeText={type}
                onSubmitEditing={apply}
            />
            <KeyRow>
                {NUDGES_SEC.map((seconds) => (
                    <GameKey
                        key={seconds}
                        testID={`clock-${seconds < 0 ? 'minus' : 'plus'}-${Math.abs(seconds)}`}
                        label={`${seconds < 0 ? '−' : '+'}${Math.abs(seconds)} s`}
                        style={share(1)}
                        onPress={() => setNudgeMs(nudgeMs + seconds * SECOND)}
                    />
                ))}
            </KeyRow>
            <GameText testID="correction-preview" style={[styles.preview, ink]}>
                <Ticking text={(match, now) => correctionPreviewText(match, correction, now)} />
            </GameText>
            {anySuspension && (
                <KeyRow choice="Suspensions">
                    <GameKey
                        testID="remainders-follow"
                        label="Suspensions follow"
                        fontSize={14}
                        chosen={!keepRemainders}
                        style={share(1)}
                        onPress={() => setKeepRemainders(false)}
                    />
                    <GameKey
                        testID="remainders-keep"
                        label="Keep their time left"
                        fontSize={14}
                        chosen={keepRemainders}
                        style={share(1)}
                        onPress={() => setKeepRemainders(true)}
                    />
                </KeyRow>
            )}
            <DisplayChoice />
        </SheetFrame>
    );
}

function DisplayChoice() {
    const perform = useAct();
    const { periodsFromZero = false, ...game } = useGame((match) => match.game);
    const [first, second] = [1, 2].map((period) => formatClock(periodEndMs(game, period)));
    const key = {
        detail: game.presetSnapshot.periods === 2 ? 'in the 2nd half' : 'in the 2nd period',
        fontSize: 14,
        style: share(1),
    };
    return (
        <KeyRow choice="Clock display">
            <GameKey
                {...key}
                testID="display-continuous"
                label={`${first}–${second}`}
                chosen={!periodsFromZero}
                onPress={() => perform(chooseDisplay(false))}
            />
            <GameKey
                {...key}
                testID="display-from-zero"
                label={`0:00–${first}`}
                chosen={periodsFromZero}
                onPress={() => perform(chooseDisplay(true))}
            />
        </KeyRow>
    );
}

const styles = StyleSheet.create({
    apply: { width: 96 },
    preview: { padding: 4, fontSize: 15, lineHeight: 21, fontVariant: ['tabular-nums'] },
});

import { useAllowed, useGame } from '@handball/device';
import { finishGame, periodLabel, phaseOf, startClock, stopClock, teamName, undo, undoOffer, type PadMark } from '@handball/shared';
import { shallowEqual } from 'react-redux';
import { useAct } from '../../../hooks/useAct';
import { GameKey } from '../GameKey';
import { useSizes } from '../gameLayout';
import { KeyRow, share } from '../KeyRow';
import { useGameSetup } from '../useGameSetup';

/** Undo and Start/Stop. No sheet and no banner ever covers them. */
export function MainRow({ openPad }: { openPad?: PadMark }) {
    return (
        <KeyRow height={useSizes().mainKey}>
            <UndoKey />
            <ClockKey openPad={openPad} />
        </KeyRow>
    );
}

function UndoKey() {
    const perform = useAct();
    const game = useGameSetup();
    const offer = useGame(undoOffer, shallowEqual);
    const detail = offer?.team && teamName(game, offer.team);
    return (
        <GameKey
            testID="undo"
            label={offer?.label ?? 'Undo'}
            detail={detail}
            fontSize={13}
            guard="once"
            disabled={!offer}
            style={share(2)}
            onPress={() => perform(undo)}
        />
    );
}

function ClockKey({ openPad }: { openPad?: PadMark }) {
    const perform = useAct();
    const phase = useGame(({ game }, now) => phaseOf(game, now));
    const nextPeriod = useGame(({ game }) => periodLabel(game, game.period + 1));
    const canStart = useAllowed(startClock);
    const key = { fontSize: 28, style: share(3) };
    if (phase === 'fullTime') {
        return (
            <GameKey
                {...key}
                key="finish"
                testID="finish-game"
                label="Finish game"
                fontSize={22}
                tone="attention"
                onPress={() => perform(finishGame)}
            />
        );
    }
    const running = phase === 'running';
    return (
        <GameKey
            {...key}
            testID="clock-toggle"
            label={running ? 'Stop' : 'Start'}
            detail={phase === 'break' ? nextPeriod : undefined}
            tone={running ? 'strong' : 'attention'}
            guard="once"
            disabled={!running && !canStart}
            onPress={() => perform(running ? stopClock(openPad) : startClock)}
        />
    );
}

import { readNow, useGame, useTicking } from '@handball/device';
import {
    BENCH_ADVICE_TEXT,
    benchAlreadySuspended,
    editEntry,
    extendReduction,
    isAllowed,
    keyOf,
    punish,
    suspendKeyText,
    suspensionLabel,
    suspensionOfSameBench,
    type Action,
    type Offence,
} from '@handball/shared';
import { useAct } from '../../../hooks/useAct';
import { useAsk } from '../../../hooks/useAsk';
import { useAppDispatch } from '../../../state/hooks';
import { GameKey } from '../GameKey';
import { useSizes } from '../gameLayout';
import { KeyRow, share } from '../KeyRow';
import { useGameSetup } from '../useGameSetup';

/** `offence` is absent until a shirt is typed. */
export function PunishKeys({ offence, onDone }: { offence?: Offence; onDone: () => void }) {
    const dispatch = useAppDispatch();
    const perform = useAct();
    const ask = useAsk();
    const game = useGameSetup();
    const canPunish = useGame((match, now) => offence !== undefined && isAllowed(match, punish('suspension', offence), now));
    const canExtend = useGame((match, now) => offence !== undefined && isAllowed(match, extendReduction(offence), now));
    // "In the same second" changes with the display, between the store's milestones.
    const suspendLabel = useTicking((match, now) => suspendKeyText(match, offence, now).label);
    const suspendDetail = useTicking((match, now) => suspendKeyText(match, offence, now).detail ?? '');

    const record = (action: Action) => {
        perform(action);
        onDone();
    };
    const suspend = (by: Offence) => {
        const recordIt = () => record(punish('suspension', by));
        if (!dispatch(readNow((match) => benchAlreadySuspended(match, by)))) return recordIt();
        ask({
            title: 'Second suspension for the bench',
            message: BENCH_ADVICE_TEXT,
            confirmLabel: 'Record anyway',
            onConfirm: recordIt,
        });
    };
    const disqualify = (by: Offence) => {
        const recordIt = () => record(punish('disqualification', by));
        const suspension = dispatch(readNow((match, now) => suspensionOfSameBench(match, by, now)));
        if (!suspension) return recordIt();
        ask({
            title: 'Same official?',
            message:
                'For the official who was just suspended, the red card replaces the suspension. For another, the team loses a second place.',
            confirmLabel: 'Same official',
            onConfirm: () => record(editEntry(keyOf(suspension), { type: 'disqualification' })),
            cancelLabel: 'Another one',
            onCancel: recordIt,
        });
    };

    return (
        <KeyRow height={useSizes().key}>
            <GameKey
                testID="pad-extend"
                label={`Make it ${suspensionLabel(game, 2)}`}
                detail="(before the restart)"
                fontSize={15}
                tone="strong"
                guard="closing"
                disabled={!canExtend}
                style={share(4)}
                onPress={() => offence && record(extendReduction(offence))}
            />
            <GameKey
                testID="pad-disqualify"
                label="Red card"
                fontSize={15}
                tone="danger"
                guard="closing"
                disabled={!canPunish}
                style={share(2)}
                onPress={() => offence && disqualify(offence)}
            />
            <GameKey
                testID="pad-suspend"
                label={suspendLabel}
                detail={suspendDetail}
                tone="attention"
                guard="closing"
                disabled={!canPunish}
                style={share(4)}
                onPress={() => offence && suspend(offence)}
            />
        </KeyRow>
    );
}

import { useAllowed, useGame } from '@handball/device';
import {
    abandonGame,
    endPeriodEarly,
    finishGame,
    periodLabel,
    phaseOf,
    takeBackPeriodEnd,
    takeBackPeriodStart,
    type Action,
} from '@handball/shared';
import { useAct } from '../../../hooks/useAct';
import { useAsk } from '../../../hooks/useAsk';
import { GameKey } from '../GameKey';
import { SheetFrame } from './SheetFrame';

export function MenuSheet({ onClose }: { onClose: () => void }) {
    const period = useGame(({ game }) => periodLabel(game));
    const inBreak = useGame(({ game }, now) => phaseOf(game, now) === 'break');
    return (
        <SheetFrame title="Game" closeID="close-menu" onClose={onClose}>
            <MenuItem
                testID="end-period-early"
                action={endPeriodEarly}
                label="End the period early"
                confirmLabel="End period"
                onClose={onClose}
            >
                {`${period} counts as played in full, as on the hall's clock. Suspensions move on with it.`}
            </MenuItem>
            <MenuItem
                testID="take-back-period-end"
                action={takeBackPeriodEnd}
                label="Take back the end of the period"
                confirmLabel="Take back"
                onClose={onClose}
            >
                {`${period} returns to the time it had reached, with the clock stopped.`}
            </MenuItem>
            <MenuItem
                testID="take-back-period-start"
                action={takeBackPeriodStart}
                label="Take back the start of the period"
                confirmLabel="Take back"
                onClose={onClose}
            >
                {`${period} goes back to before its throw-off, and what was entered in it moves there too. Undo cannot reverse this.`}
            </MenuItem>
            {inBreak && (
                <MenuItem
                    testID="skip-extra-time"
                    action={finishGame}
                    label="Finish without extra time"
                    confirmLabel="Finish"
                    onClose={onClose}
                >
                    The game ends with the score as it stands.
                </MenuItem>
            )}
            <MenuItem testID="abandon-game" action={abandonGame} label="Abandon the game" confirmLabel="Abandon" onClose={onClose}>
                The game ends at the time it has reached, and keeps its entries. It can be reopened for an hour.
            </MenuItem>
        </SheetFrame>
    );
}

interface ItemProps {
    testID: string;
    action: Action;
    label: string;
    confirmLabel: string;
    onClose: () => void;
    /** What will happen, shown before it does. */
    children: string;
}

function MenuItem({ testID, action, label, confirmLabel, onClose, children }: ItemProps) {
    const perform = useAct();
    const ask = useAsk();
    if (!useAllowed(action)) return null;
    const choose = () => {
        onClose();
        ask({ title: `${label}?`, message: children, confirmLabel, onConfirm: () => perform(action) });
    };
    return <GameKey testID={testID} label={label} guard="closing" onPress={choose} />;
}

import { act, readNow, useAllowed } from '@handball/device';
import { addGoal, markSecond, stopClock, suspensionLabel, takeBackGoal, teamColor, teamName, type Team } from '@handball/shared';
import { useAct } from '../../../hooks/useAct';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { GameKey } from '../GameKey';
import { useSizes } from '../gameLayout';
import { KeyRow, share } from '../KeyRow';
import type { Sheet } from '../sheets/OpenSheet';
import { useGameSetup } from '../useGameSetup';
import { TimeoutKey } from './TimeoutKey';

interface Props {
    onOpenPad: (sheet: Sheet) => void;
}

/** Each team's keys lie under its name, mirrored. */
export function TeamKeys({ onOpenPad }: Props) {
    const sizes = useSizes();
    return (
        <>
            <KeyRow height={sizes.goalKey}>
                <GoalMinusKey team="home" />
                <GoalKey team="home" />
                <GoalKey team="away" />
                <GoalMinusKey team="away" />
            </KeyRow>
            <KeyRow height={sizes.key}>
                <SuspendKey team="home" onOpenPad={onOpenPad} />
                <TimeoutKey team="home" />
                <TimeoutKey team="away" />
                <SuspendKey team="away" onOpenPad={onOpenPad} />
            </KeyRow>
        </>
    );
}

function GoalKey({ team }: { team: Team }) {
    const game = useGameSetup();
    const perform = useAct();
    const name = `Goal, ${teamName(game, team)}`;
    return (
        <GameKey
            testID={`goal-${team}`}
            label="+ Goal"
            name={name}
            fontSize={20}
            tone={{ kit: teamColor(game, team) }}
            style={share(1)}
            onPress={() => perform(addGoal(team))}
        />
    );
}

function GoalMinusKey({ team }: { team: Team }) {
    const perform = useAct();
    const name = `Take back a goal, ${teamName(useGameSetup(), team)}`;
    const allowed = useAllowed(takeBackGoal(team));
    return (
        <GameKey
            testID={`goal-minus-${team}`}
            label="−"
            name={name}
            fontSize={24}
            disabled={!allowed}
            onPress={() => perform(takeBackGoal(team))}
        />
    );
}

function SuspendKey({ team, onOpenPad }: Props & { team: Team }) {
    const dispatch = useAppDispatch();
    const game = useGameSetup();
    const stopsClock = useAppSelector((state) => state.settings.stopClockForPunishments);
    const label = `+${suspensionLabel(game)}`;
    const open = () => {
        if (stopsClock) dispatch(act(stopClock()));
        const mark = dispatch(readNow((match, now) => markSecond(match.game, now)));
        if (mark) onOpenPad({ kind: 'pad', team, mark });
    };
    return (
        <GameKey
            testID={`suspend-${team}`}
            label={label}
            name={`${label}, ${teamName(game, team)}`}
            fontSize={18}
            tone={{ kit: teamColor(game, team) }}
            style={share(1)}
            onPress={open}
        />
    );
}

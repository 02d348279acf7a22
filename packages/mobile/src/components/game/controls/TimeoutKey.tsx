import { act, readNow, useAllowed, useGame } from '@handball/device';
import { callTimeout, stopClock, teamName, TIMEOUT_ADVICE_TEXT, timeoutAdvice, timeoutsLeft, type Team } from '@handball/shared';
import { useAct } from '../../../hooks/useAct';
import { useAsk } from '../../../hooks/useAsk';
import { useAppDispatch } from '../../../state/hooks';
import { GameKey } from '../GameKey';
import { share } from '../KeyRow';
import { useGameSetup } from '../useGameSetup';

export function TimeoutKey({ team }: { team: Team }) {
    const dispatch = useAppDispatch();
    const perform = useAct();
    const ask = useAsk();
    const name = teamName(useGameSetup(), team);
    const left = useGame((match) => timeoutsLeft(match, team));
    const allowed = useAllowed(callTimeout(team));

    const call = () => {
        const tap = dispatch(readNow((match, now) => ({ now, advice: timeoutAdvice(match, team, now) })));
        if (!tap?.advice) return perform(callTimeout(team));
        // The whistle has gone either way, so the clock stops before the question.
        dispatch(act(stopClock()));
        ask({
            title: `Time-out, ${name}`,
            message: TIMEOUT_ADVICE_TEXT[tap.advice],
            confirmLabel: 'Record anyway',
            onConfirm: () => perform(callTimeout(team, tap.now)),
        });
    };

    return (
        <GameKey
            testID={`timeout-${team}`}
            label="Time-out"
            detail={`${left} left`}
            name={`Time-out, ${name}, ${left} left`}
            fontSize={14}
            guard="once"
            disabled={!allowed}
            style={share(1)}
            onPress={call}
        />
    );
}

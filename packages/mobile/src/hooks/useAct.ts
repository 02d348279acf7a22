import { act } from '@handball/device';
import { refusalText, type Action } from '@handball/shared';
import { useAppDispatch } from '../state/hooks';
import { noticeShown } from '../state/notices/noticeSlice';

/** Does one thing to the live game and returns whether it was done. A refusal becomes a notice. */
export function useAct() {
    const dispatch = useAppDispatch();
    return (action: Action) => {
        const refusal = dispatch(act(action));
        if (refusal) dispatch(noticeShown(refusalText(refusal)));
        return !refusal;
    };
}

import { router } from 'expo-router';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { noticeShown } from '../state/notices/noticeSlice';
import { selectPaidAccess } from '../state/tier/selectPaidAccess';

/** The one way to a paid feature. `whenOpen` runs it, leads to Upgrade, or during a game says only that it is not available. */
export function usePaidFeature() {
    const dispatch = useAppDispatch();
    const access = useAppSelector(selectPaidAccess);
    return {
        isOpen: access === 'open',
        whenOpen(open?: () => void) {
            if (access === 'open') open?.();
            else if (access === 'offerUpgrade') router.push('/upgrade');
            else dispatch(noticeShown('Not available'));
        },
    };
}

import { selectLiveMatch } from '@handball/device';
import { paidAccess } from '@handball/shared';
import type { RootState } from '../store';

export const selectPaidAccess = (state: RootState) => paidAccess(state.settings, selectLiveMatch(state)?.game);

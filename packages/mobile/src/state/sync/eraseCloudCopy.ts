import { changeSettings } from '../settings/preferencesSlice';
import type { AppThunk } from '../store';
import { eraseRequested } from './syncSlice';

/** Sync goes off first, or it would fill the cloud again. */
export const eraseCloudCopy = (): AppThunk => (dispatch) => {
    dispatch(changeSettings({ syncEnabled: false }));
    dispatch(eraseRequested());
};

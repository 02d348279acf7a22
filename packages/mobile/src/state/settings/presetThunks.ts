import { presetDeleted, presetSaved, type PresetField, type RulePreset } from '@handball/shared';
import type { AppThunk } from '../store';
import { changeSettings } from './preferencesSlice';

/** Without an id it is a new preset. */
export const savePreset =
    (id: string | undefined, fields: Pick<RulePreset, PresetField>): AppThunk =>
    (dispatch, getState, { context }) =>
        dispatch(changeSettings(presetSaved(getState().settings, id ?? context().newId(), fields)));

export const deletePreset =
    (id: string): AppThunk =>
    (dispatch, getState) =>
        dispatch(changeSettings(presetDeleted(getState().settings, id)));

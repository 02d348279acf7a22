import { defaultPreset, findPreset, typedRulesOf } from '@handball/shared';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../store';

/** What was typed on New game, with its rules. A preset that was edited or deleted since it was chosen gives up the old ones. */
export const selectTypedSetup = createSelector(
    [(state: RootState) => state.setupForm, (state: RootState) => state.settings],
    (typed, settings) => {
        const preset = findPreset(settings, typed.preset?.id) ?? defaultPreset(settings);
        const rules = typed.rules && shallowEqual(preset, typed.preset) ? typed.rules : typedRulesOf(preset);
        return { ...typed, preset, rules };
    }
);

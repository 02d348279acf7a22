import { act } from '@handball/device';
import {
    editEntry,
    isPunishment,
    keyOf,
    readEntryEdit,
    refusalText,
    SIDE_LABELS,
    teamName,
    TEAMS,
    typedEditOf,
    type Entry,
    type TypedEdit,
} from '@handball/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { HelperText } from 'react-native-paper';
import { useAppDispatch } from '../../../state/hooks';
import { TOUCH } from '../../../styles/theme';
import { FormField } from '../../common/FormField';
import { useFormErrors } from '../../common/useFormErrors';
import { GameKey } from '../GameKey';
import { KeyRow, share } from '../KeyRow';
import { SheetFrame } from '../sheets/SheetFrame';
import { useGameSetup } from '../useGameSetup';

export function EntryEditor({ entry, onClose }: { entry: Entry; onClose: () => void }) {
    const dispatch = useAppDispatch();
    const game = useGameSetup();
    const [form, setForm] = useState(() => typedEditOf(entry));
    const [refused, setRefused] = useState<string>();
    const { value, errors } = readEntryEdit(entry, form);
    const { fieldState, reveal } = useFormErrors(errors);

    const change = (typed: Partial<TypedEdit>) => {
        setForm({ ...form, ...typed });
        setRefused(undefined);
    };
    const save = () => {
        if (!value) return reveal();
        const refusal = dispatch(act(editEntry(keyOf(entry), value)));
        if (refusal) setRefused(refusalText(refusal));
        else onClose();
    };

    return (
        <SheetFrame
            title="Change the entry"
            closeID="edit-close"
            onClose={onClose}
            action={<GameKey testID="edit-save" label="Save" tone="attention" style={styles.save} onPress={save} />}
        >
            <KeyRow>
                <FormField
                    testID="edit-time"
                    label="Time"
                    keyboardType="decimal-pad"
                    value={form.time}
                    onChangeText={(time) => change({ time })}
                    style={share(1)}
                    {...fieldState('gameTimeMs')}
                />
                {isPunishment(entry) && (
                    <>
                        <FormField
                            testID="edit-shirt"
                            label="Shirt"
                            keyboardType="number-pad"
                            value={form.shirt}
                            onChangeText={(shirt) => change({ shirt, official: false })}
                            style={share(1)}
                            {...fieldState('who')}
                        />
                        <GameKey
                            testID="edit-official"
                            label="Official"
                            fontSize={14}
                            chosen={form.official}
                            style={styles.official}
                            onPress={() => change({ shirt: '', official: true })}
                        />
                    </>
                )}
            </KeyRow>
            {refused !== undefined && (
                <HelperText type="error" role="alert" testID="edit-error">
                    {refused}
                </HelperText>
            )}
            <KeyRow choice="Team">
                {TEAMS.map((team) => (
                    <GameKey
                        key={team}
                        testID={`edit-team-${team}`}
                        label={SIDE_LABELS[team]}
                        detail={teamName(game, team)}
                        chosen={form.team === team}
                        style={share(1)}
                        onPress={() => change({ team })}
                    />
                ))}
            </KeyRow>
            {isPunishment(entry) && (
                <KeyRow choice="Kind">
                    <GameKey
                        testID="edit-kind-suspension"
                        label="Suspension"
                        chosen={!form.redCard}
                        style={share(1)}
                        onPress={() => change({ redCard: false })}
                    />
                    <GameKey
                        testID="edit-kind-disqualification"
                        label="Red card"
                        chosen={form.redCard}
                        style={share(1)}
                        onPress={() => change({ redCard: true })}
                    />
                </KeyRow>
            )}
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    save: { width: 96 },
    official: { width: 80, height: TOUCH + 2, marginTop: 6 },
});

import { selectLiveMatch } from '@handball/device';
import { allPresets, mayBeginGame, readSetup, TEAMS, type SetupField, type TypedSetup } from '@handball/shared';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import { beginGame } from '../../state/games/lifecycleThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectTypedSetup } from '../../state/setup/selectTypedSetup';
import { setupTyped } from '../../state/setup/setupFormSlice';
import { KIT_COLORS } from '../../styles/kitColors';
import { ActionButton } from '../common/ActionButton';
import { FormField } from '../common/FormField';
import { Page } from '../common/Page';
import { useFormErrors } from '../common/useFormErrors';
import { KitPicker } from './KitPicker';
import { RulesSection } from './RulesSection';
import { StartTimeField } from './StartTimeField';

const SIDE_WORDS = { home: 'Home team', away: 'Away team' };

export function SetupScreen() {
    const liveId = useAppSelector((state) => selectLiveMatch(state)?.game.id);
    const mayBegin = useAppSelector((state) => mayBeginGame(state.settings));
    if (liveId) return <Redirect href={`/game/${liveId}`} />;
    return mayBegin ? <SetupForm /> : <Redirect href="/upgrade" />;
}

const untouchedForm = (): Omit<TypedSetup, 'preset' | 'rules'> => ({
    homeName: '',
    awayName: '',
    homeColor: KIT_COLORS.Red,
    awayColor: KIT_COLORS.Blue,
    competition: '',
    venue: '',
    startsAt: new Date().toISOString(),
});

function SetupForm() {
    const dispatch = useAppDispatch();
    const [untouched] = useState(untouchedForm);
    const form = { ...untouched, ...useAppSelector(selectTypedSetup) };
    const presets = allPresets(useAppSelector((state) => state.settings));
    const change = (typed: Partial<TypedSetup>) => dispatch(setupTyped(typed));
    const { value, errors } = readSetup(form);
    const { fieldState, reveal } = useFormErrors<SetupField>(errors);

    const textField = (field: 'homeName' | 'awayName' | 'competition' | 'venue', label: string, testID: string) => (
        <FormField
            testID={testID}
            label={label}
            autoCapitalize="words"
            value={form[field]}
            onChangeText={(text) => change({ [field]: text })}
            {...fieldState(field)}
        />
    );

    return (
        <Page
            footer={
                <ActionButton testID="create-game" icon="whistle" onPress={() => (value ? dispatch(beginGame(value)) : reveal())}>
                    Start
                </ActionButton>
            }
        >
            {TEAMS.map((team) => (
                <KitPicker
                    key={team}
                    team={team}
                    color={form[`${team}Color`]}
                    onChange={(color) => change({ [`${team}Color`]: color })}
                >
                    {textField(`${team}Name`, SIDE_WORDS[team], `${team}-name`)}
                </KitPicker>
            ))}
            <RulesSection presets={presets} preset={form.preset} rules={form.rules} onChange={change} fieldState={fieldState} />
            <Text variant="titleMedium" role="heading">
                For the report
            </Text>
            {textField('competition', 'Competition (optional)', 'competition')}
            {textField('venue', 'Venue (optional)', 'venue')}
            <StartTimeField value={new Date(form.startsAt)} onChange={(date) => change({ startsAt: date.toISOString() })} />
        </Page>
    );
}

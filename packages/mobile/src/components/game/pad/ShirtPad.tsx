import { DIGITS_FONT, Ticking, useGame } from '@handball/device';
import {
    padMessage,
    padSecondText,
    shirtAfterDigit,
    shirtAfterErase,
    teamColor,
    leadingTeamLabel,
    whoLabel,
    type PadMark,
    type Team,
    type Who,
} from '@handball/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { shallowEqual } from 'react-redux';
import { GAP, TOUCH } from '../../../styles/theme';
import { KitMark } from '../../common/KitMark';
import { GameKey } from '../GameKey';
import { useSizes } from '../gameLayout';
import { GameText } from '../GameText';
import { KeyRow, share } from '../KeyRow';
import { useGameSetup } from '../useGameSetup';
import { PunishedShirts } from './PunishedShirts';
import { PunishKeys } from './PunishKeys';

interface Props {
    team: Team;
    mark: PadMark;
    onClose: () => void;
}

export function ShirtPad({ team, mark, onClose }: Props) {
    const { colors } = useTheme();
    const game = useGameSetup();
    const keyHeight = Math.max(TOUCH, useSizes().key - 4);
    const [who, setWho] = useState<Who>();
    const message = useGame((match) => padMessage(match, team, who), shallowEqual);
    const digitKeys = (digits: number[]) =>
        digits.map((digit) => (
            <GameKey
                key={digit}
                testID={`pad-${digit}`}
                label={String(digit)}
                fontSize={24}
                style={share(1)}
                onPress={() => setWho((typed) => shirtAfterDigit(typed, digit))}
            />
        ));

    return (
        <View testID="pad" style={styles.pad}>
            <PunishedShirts team={team} onPick={setWho} />
            <View style={styles.head}>
                <KitMark color={teamColor(game, team)} />
                <GameText
                    testID="pad-shirt"
                    style={[who === 'official' ? styles.official : styles.shirt, { color: colors.onSurface }]}
                >
                    {who === undefined ? '#_' : whoLabel(who)}
                </GameText>
                <View style={styles.words}>
                    <GameText numberOfLines={1} style={[styles.when, { color: colors.onSurfaceVariant }]}>
                        <GameText testID="pad-second">
                            <Ticking text={(match, now) => padSecondText(match, mark, now)} />
                        </GameText>
                        {` · ${leadingTeamLabel(game, team)}`}
                    </GameText>
                    <GameText
                        testID="pad-message"
                        aria-live="polite"
                        numberOfLines={2}
                        style={[styles.message, { color: message.warns ? colors.error : colors.onSurface }]}
                    >
                        {message.text}
                    </GameText>
                </View>
                <GameKey testID="pad-close" icon="close" name="Close" guard="closing" onPress={onClose} />
            </View>
            <KeyRow height={keyHeight}>
                {digitKeys([1, 2, 3, 4, 5])}
                <GameKey
                    testID="pad-erase"
                    icon="backspace-outline"
                    name="Erase"
                    style={share(1.15)}
                    onPress={() => setWho(shirtAfterErase)}
                />
            </KeyRow>
            <KeyRow height={keyHeight}>
                {digitKeys([6, 7, 8, 9, 0])}
                <GameKey
                    testID="pad-official"
                    label="Official"
                    fontSize={12}
                    style={share(1.15)}
                    onPress={() => setWho('official')}
                />
            </KeyRow>
            <PunishKeys offence={who === undefined ? undefined : { team, who, mark }} onDone={onClose} />
        </View>
    );
}

const styles = StyleSheet.create({
    pad: { gap: GAP },
    head: { height: 50, flexDirection: 'row', alignItems: 'center', gap: 8 },
    shirt: { minWidth: 58, fontFamily: DIGITS_FONT, fontSize: 30, lineHeight: 38 },
    official: { minWidth: 58, fontSize: 16, fontWeight: '700' },
    words: { flex: 1 },
    when: { fontSize: 13, lineHeight: 16 },
    message: { fontSize: 14, lineHeight: 16, fontWeight: '700' },
});

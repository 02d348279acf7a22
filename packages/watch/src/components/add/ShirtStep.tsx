import { act, useAllowed, useGame } from '@handball/device';
import { padMessage, punish, SIDE_LABELS, whoLabel, type PadMark, type Team } from '@handball/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useWatchDispatch } from '../../state/store';
import { COLORS } from '../../styles/theme';
import { WatchKey } from '../common/WatchKey';
import { WatchText } from '../common/WatchText';
import { ShirtWheel } from './ShirtWheel';

export function ShirtStep({ team, mark, onAdded }: { team: Team; mark?: PadMark; onAdded: () => void }) {
    const dispatch = useWatchDispatch();
    const [shirt, setShirt] = useState(1);
    const suspend = punish('suspension', { team, who: shirt, mark });
    const allowed = useAllowed(suspend);
    const message = useGame((match) => padMessage(match, team, shirt), shallowEqual);
    return (
        <View style={styles.step}>
            <ShirtWheel shirt={shirt} onChange={setShirt} />
            <View style={styles.side}>
                <WatchText style={styles.person}>{`${SIDE_LABELS[team]} ${whoLabel(shirt)}`}</WatchText>
                <WatchText testID="pad-message" size={12} color={message.warns ? COLORS.attention : COLORS.dim}>
                    {message.text}
                </WatchText>
                <WatchKey
                    testID="watch-confirm"
                    label="Suspend"
                    fill={COLORS.attention}
                    guard="once"
                    disabled={!allowed}
                    style={styles.confirm}
                    onPress={() => dispatch(act(suspend)) ?? onAdded()}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    step: { flexDirection: 'row', gap: 4, paddingLeft: 8 },
    side: { width: 92, alignItems: 'center', justifyContent: 'space-between' },
    person: { marginTop: 5, marginRight: 10 },
    confirm: { width: 92 },
});

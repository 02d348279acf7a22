import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { NOTICE_MS, noticeEnded } from '../../state/notices/noticeSlice';

/** The app's one snackbar. Taps go through it. The Game screen shows the notice in a strip of its own, where it covers no control. */
export function NoticeBar() {
    const dispatch = useAppDispatch();
    const notice = useAppSelector((state) => state.notice);
    const inGame = useSegments().join('/') === 'game/[id]';

    useEffect(() => {
        if (!notice) return;
        const timer = setTimeout(() => dispatch(noticeEnded()), NOTICE_MS);
        return () => clearTimeout(timer);
    }, [dispatch, notice]);

    if (!notice || inGame) return null;
    const end = () => dispatch(noticeEnded());
    return (
        <Snackbar
            testID="notice"
            visible
            duration={Infinity}
            onDismiss={end}
            pointerEvents="none"
            wrapperStyle={styles.aboveButtons}
        >
            {notice.text}
        </Snackbar>
    );
}

const styles = StyleSheet.create({
    aboveButtons: { bottom: 136 },
});

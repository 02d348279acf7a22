import { MINUTE, studyPlan, type Question } from '@handball/shared';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useAppSelector } from '../../state/hooks';

/** The plan as of now, kept fresh while the tab is in view. */
export function useStudyPlan(bank: Question[], wholeBank: boolean) {
    const reviews = useAppSelector((state) => state.reviews.byId);
    const [now, setNow] = useState(Date.now);
    useFocusEffect(
        useCallback(() => {
            const refresh = () => setNow(Date.now());
            refresh();
            const timer = setInterval(refresh, MINUTE);
            return () => clearInterval(timer);
        }, [])
    );
    return studyPlan(bank, reviews, wholeBank, now);
}

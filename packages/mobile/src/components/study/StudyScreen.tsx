import type { Question } from '@handball/shared';
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch } from '../../state/hooks';
import { loadReviews } from '../../state/study/reviewsSlice';
import { EmptyNote } from '../common/EmptyNote';
import { StudyOverview } from './StudyOverview';
import { StudyRound } from './StudyRound';

export function StudyScreen() {
    const dispatch = useAppDispatch();
    const [bank, setBank] = useState<Question[] | 'failed'>();
    const [round, setRound] = useState<Question[]>();
    const load = useCallback(() => {
        Promise.all([import('../../services/study/questionBank'), dispatch(loadReviews())]).then(
            ([{ QUESTION_BANK }]) => setBank(QUESTION_BANK),
            () => setBank('failed')
        );
    }, [dispatch]);
    useEffect(load, [load]);

    if (bank === undefined) return null;
    if (bank === 'failed') {
        const message = 'They need the network once, until the app has stored itself.';
        return (
            <EmptyNote
                icon="school-outline"
                title="The questions could not be loaded"
                message={message}
                action={{ label: 'Try again', onPress: load }}
            />
        );
    }
    return round ? (
        <StudyRound cards={round} onEnd={() => setRound(undefined)} />
    ) : (
        <StudyOverview bank={bank} onStart={setRound} />
    );
}

import { reviewAfter } from '@handball/shared';
import type { AppThunk } from '../store';
import { storeReview } from './reviewsSlice';

export const gradeCard =
    (questionId: string, grade: number): AppThunk =>
    (dispatch, getState, { context }) => {
        const { now } = context();
        void dispatch(storeReview(reviewAfter(questionId, getState().reviews.byId[questionId], grade, now)));
    };

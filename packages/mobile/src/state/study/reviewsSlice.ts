import { reviewStateSchema, versionedFormat, type ReviewState } from '@handball/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../store';

const FOLDER = 'review/';
const reviewFormat = versionedFormat(1, reviewStateSchema);

const byQuestion = (reviews: ReviewState[]) => Object.fromEntries(reviews.map((review) => [review.questionId, review]));

/** Study progress by question id. It is read when first needed, never at launch. */
export const reviewsSlice = createSlice({
    name: 'reviews',
    initialState: { loaded: false, byId: {} as Record<string, ReviewState> },
    reducers: {
        reviewsRead: (state, { payload }: PayloadAction<ReviewState[]>) => ({
            loaded: true,
            byId: { ...byQuestion(payload), ...state.byId },
        }),
        reviewStored(state, { payload }: PayloadAction<ReviewState>) {
            state.byId[payload.questionId] = payload;
        },
    },
});

export const { reviewStored } = reviewsSlice.actions;

export const loadReviews =
    (): AppThunk<Promise<void>> =>
    async (dispatch, getState, { vault }) => {
        if (!getState().reviews.loaded)
            dispatch(reviewsSlice.actions.reviewsRead(await vault.readAll(FOLDER, reviewFormat.decode)));
    };

/** Resolves to whether it is stored yet. */
export const storeReview =
    (review: ReviewState): AppThunk<Promise<boolean>> =>
    (dispatch, _, { vault }) => {
        const stored = vault.write(FOLDER + review.questionId, reviewFormat, review);
        dispatch(reviewStored(review));
        return stored;
    };

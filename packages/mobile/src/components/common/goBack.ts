import { router } from 'expo-router';

/** A screen that was opened by a link has nothing under it. */
export const goBack = (otherwise = '/') => (router.canGoBack() ? router.back() : router.replace(otherwise));

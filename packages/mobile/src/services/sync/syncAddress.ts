/** Fixed when the app is built. A build without it has no sync. */
export const SYNC_URL: string | undefined = process.env.EXPO_PUBLIC_SYNC_URL || undefined;

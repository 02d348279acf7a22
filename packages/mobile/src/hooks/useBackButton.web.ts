/** A browser's back button belongs to its history. It leaves the screen, and the game goes on. */
export function useBackButton(_onBack: () => void) {}

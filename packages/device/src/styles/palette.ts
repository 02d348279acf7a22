/** The scoreboard looks the same in light and dark, and on the watch. */
export const SCOREBOARD = {
    navy: '#0A1628',
    navyRaised: '#1B2C4B',
    amber: '#F5A623',
    chalk: '#F0EDE6',
    chalkDim: '#C8C3BA',
    red: '#C62828',
    white: '#FFFFFF',
    black: '#000000',
};

export const DIGITS_FONT = 'SpaceMono';

/** Black or white, whichever reads better on a colour. The better of the two always passes WCAG AA. */
export function inkOn(hex: string): string {
    const channel = (at: number) => {
        const level = parseInt(hex.slice(at, at + 2), 16) / 255;
        return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
    };
    const luminance = 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
    return luminance > 0.179 ? SCOREBOARD.black : SCOREBOARD.white;
}

/** Strokes are kept in the pixels of the saved picture, so that they stay in place when the pad changes its size. */
export const SHEET = { width: 750, height: 300, paper: '#FFFFFF', ink: '#0A1628', penWidth: 5 };

/** Less than this is a touch, not a signature. */
const LEAST_INK = 30;

export interface Point {
    x: number;
    y: number;
}

export type Stroke = Point[];

const isOnSheet = ({ x, y }: Point) => x >= 0 && x <= SHEET.width && y >= 0 && y <= SHEET.height;

export function isSignature(strokes: Stroke[]): boolean {
    const lengths = strokes.flatMap((stroke) =>
        stroke.map((to, index) => {
            const from = stroke[index - 1];
            return from && (isOnSheet(from) || isOnSheet(to)) ? Math.hypot(to.x - from.x, to.y - from.y) : 0;
        })
    );
    return lengths.reduce((sum, length) => sum + length, 0) >= LEAST_INK;
}

const at = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Curves through the midpoints, so that a quick hand leaves no corners. A single point is a dot. */
export const pathOf = (stroke: Stroke) =>
    stroke
        .map((point, index) => {
            const next = stroke[index + 1] ?? point;
            return `${index === 0 ? `M${at(point)}` : ''}Q${at(point)} ${at({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
        })
        .join('');

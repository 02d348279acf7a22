import { valueAxis } from '@handball/shared';
import { Platform, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSvg } from '../../hooks/useSvg';

const HEIGHT = 170;
const MARGIN = { top: 10, right: 8, bottom: 26, left: 52 };
/** Keeps the first and the last dot off the plot's edges. */
const INSET = 6;
/** How far from the centre the middle label may stand without touching the outer two. */
const MIDDLE_LEEWAY = 0.06;
// SVG text in a browser would otherwise be set with serifs.
const FONT = { fontSize: 11, fontFamily: Platform.select({ web: 'system-ui, sans-serif' }) };

export interface ChartPoint {
    /** From 0 at the left to 1 at the right. */
    position: number;
    value: number;
    label: string;
}

interface Props {
    points: ChartPoint[];
    unit: string;
    width: number;
    /** What a screen reader says in place of the drawing. */
    description: string;
}

function labelledPoints(points: ChartPoint[]) {
    const ends = points.filter(({ position }) => position === 0 || position === 1);
    const offCentre = ({ position }: ChartPoint) => Math.abs(position - 0.5);
    const [middle] = points.filter((point) => offCentre(point) <= MIDDLE_LEEWAY).sort((a, b) => offCentre(a) - offCentre(b));
    return middle && ends.every(({ label }) => label !== middle.label) ? [...ends, middle] : ends;
}

const anchorAt = (position: number) => (position === 0 ? 'start' : position === 1 ? 'end' : 'middle');

export function LineChart({ points, unit, width, description }: Props) {
    const { colors } = useTheme();
    const svg = useSvg();
    const { top, ticks } = valueAxis(Math.max(...points.map(({ value }) => value)));
    const right = width - MARGIN.right;
    const floor = HEIGHT - MARGIN.bottom;
    const x = (position: number) => MARGIN.left + INSET + position * (right - MARGIN.left - 2 * INSET);
    const y = (value: number) => floor - (value / top) * (floor - MARGIN.top);
    const lettering = { ...FONT, fill: colors.onSurfaceVariant };

    return (
        <View testID="line-chart" accessible role="img" aria-label={description} style={{ height: HEIGHT }}>
            {svg && (
                <svg.Svg width={width} height={HEIGHT}>
                    <svg.Text {...lettering} textAnchor="middle" transform={`translate(11 ${y(top / 2)}) rotate(-90)`}>
                        {unit}
                    </svg.Text>
                    {ticks.map((tick) => (
                        <svg.G key={tick}>
                            <svg.Path
                                d={`M${MARGIN.left} ${y(tick)}H${right}`}
                                stroke={tick === 0 ? colors.outline : colors.outlineVariant}
                            />
                            <svg.Text {...lettering} x={MARGIN.left - 6} y={y(tick) + 4} textAnchor="end">
                                {String(tick)}
                            </svg.Text>
                        </svg.G>
                    ))}
                    {labelledPoints(points).map(({ position, label }) => (
                        <svg.G key={position}>
                            <svg.Path d={`M${x(position)} ${floor}v5`} stroke={colors.outline} />
                            <svg.Text
                                {...lettering}
                                x={x(position) + (position - 0.5) * 4 * INSET}
                                y={floor + 19}
                                textAnchor={anchorAt(position)}
                            >
                                {label}
                            </svg.Text>
                        </svg.G>
                    ))}
                    <svg.Polyline
                        points={points.map(({ position, value }) => `${x(position)},${y(value)}`).join(' ')}
                        fill="none"
                        stroke={colors.primary}
                        strokeWidth={2}
                        strokeLinejoin="round"
                    />
                    {points.map(({ position, value }) => (
                        <svg.Circle
                            key={position}
                            cx={x(position)}
                            cy={y(value)}
                            r={points.length > 12 ? 2 : 4}
                            fill={colors.primary}
                        />
                    ))}
                </svg.Svg>
            )}
        </View>
    );
}

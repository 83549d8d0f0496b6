import type { Hundredths } from '@zvono/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useColors } from '@/src/theme';

const WIDTH = 120;
const HEIGHT = 56;
const DOT_RADIUS = 5;
// A change of a few hundredths must not fill the whole height.
const MIN_RANGE: Hundredths = 30;

/** `averages` has at least two values. */
type Props = { averages: Hundredths[] };

export default function Sparkline({ averages }: Props): ReactNode {
    const { gold } = useColors();
    const lowest = Math.min(...averages);
    const highest = Math.max(...averages);
    const scale = (HEIGHT - 2 * DOT_RADIUS) / Math.max(highest - lowest, MIN_RANGE);
    const points = averages.map((average, index) => ({
        x: DOT_RADIUS + (index * (WIDTH - 2 * DOT_RADIUS)) / (averages.length - 1),
        y: HEIGHT / 2 - (average - (lowest + highest) / 2) * scale,
    }));
    const lastPoint = points[points.length - 1];
    return (
        <View aria-hidden>
            <Svg width={WIDTH} height={HEIGHT}>
                <Polyline
                    points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
                    fill="none"
                    stroke={gold}
                    strokeWidth={3}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
                <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={gold} />
            </Svg>
        </View>
    );
}

import { listRunningAverages, MAX_GRADE } from '@zvono/contract';
import type { ReactNode } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import { spacing, typography, useColors } from '@/src/theme';

const EDGE_SPACING = 22;
const MAX_DOT_RADIUS = 6;
const MIN_DOT_RADIUS = 2;
const AREA_OPACITY = 0.2;

type Props = { values: number[]; width: number; height: number; yAxisWidth: number };

export default function GradePlot({ values, width, height, yAxisWidth }: Props): ReactNode {
    const colors = useColors();
    const pointSpacing = (width - 2 * EDGE_SPACING) / Math.max(values.length - 1, 1);
    return (
        <LineChart
            data={listRunningAverages(values).map((average) => ({ value: average / 100 }))}
            color1={colors.chartLine}
            thickness1={3}
            hideDataPoints1
            areaChart1={values.length > 1}
            startFillColor1={colors.gold}
            endFillColor1={colors.gold}
            startOpacity1={AREA_OPACITY}
            endOpacity1={AREA_OPACITY}
            data2={values.map((value) => ({ value }))}
            color2={colors.transparent}
            dataPointsColor2={colors.text}
            dataPointsRadius2={Math.max(
                MIN_DOT_RADIUS,
                Math.min(MAX_DOT_RADIUS, pointSpacing / 2.4),
            )}
            width={width}
            height={height}
            spacing={pointSpacing}
            initialSpacing={values.length === 1 ? width / 2 : EDGE_SPACING}
            endSpacing={0}
            // The axis starts at an unlabelled 0, because a point on the baseline would be clipped.
            hideOrigin
            maxValue={MAX_GRADE}
            noOfSections={MAX_GRADE}
            yAxisLabelWidth={yAxisWidth}
            yAxisThickness={0}
            yAxisExtraHeight={spacing.sm}
            yAxisTextStyle={{ ...typography.caption, color: colors.muted }}
            xAxisColor={colors.border}
            xAxisLabelsHeight={0}
            rulesType="solid"
            rulesColor={colors.border}
            showFractionalValues={false}
            allowFontScaling={false}
            disableScroll
            // The library schedules its animations even without isAnimated, and never cancels them.
            animationDuration={0}
        />
    );
}

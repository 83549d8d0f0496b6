import { listGradeValues, listRunningAverages, MAX_GRADE, type GradeEntry } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import { useFormat } from '@/src/i18n/useFormat';
import { radii, spacing, typography, useColors } from '@/src/theme';

const PLOT_HEIGHT = 130;
const Y_AXIS_WIDTH = 20;
const EDGE_SPACING = 22;
const MAX_DOT_RADIUS = 6;
const MIN_DOT_RADIUS = 2;
const AREA_OPACITY = 0.2;

/** `grades` is oldest first and not empty. */
type Props = { grades: GradeEntry[] };

/** The first and the last grade, and the middle one when a grade is plotted at the centre. */
function listLabelledGrades(grades: GradeEntry[]): GradeEntry[] {
    const lastIndex = grades.length - 1;
    return grades.filter((_grade, index) => [0, lastIndex / 2, lastIndex].includes(index));
}

function Plot({ values, width }: { values: number[]; width: number }): ReactNode {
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
            height={PLOT_HEIGHT}
            spacing={pointSpacing}
            initialSpacing={values.length === 1 ? width / 2 : EDGE_SPACING}
            endSpacing={0}
            // The axis starts at an unlabelled 0, because a point on the baseline would be clipped.
            hideOrigin
            maxValue={MAX_GRADE}
            noOfSections={MAX_GRADE}
            yAxisLabelWidth={Y_AXIS_WIDTH}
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
        />
    );
}

export default function GradeChart({ grades }: Props): ReactNode {
    const { t } = useTranslation();
    const { formatDate } = useFormat();
    const colors = useColors();
    const [width, setWidth] = useState(0);
    const values = listGradeValues(grades);
    return (
        <View>
            <View
                accessible
                role="img"
                aria-label={t('grades.chartLabel', { values: values.join(', ') })}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                style={styles.plot}
            >
                {/* LineChart keeps its paths in state, so other values need a new instance. */}
                {width > 0 ? (
                    <Plot key={values.join()} values={values} width={width - Y_AXIS_WIDTH} />
                ) : null}
            </View>
            <Row spread style={[styles.dates, grades.length === 1 && styles.singleDate]}>
                {listLabelledGrades(grades).map(({ id, date }) => (
                    <AppText key={id} variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
                        {formatDate(date)}
                    </AppText>
                ))}
            </Row>
            <Row wrap gap="sm" style={styles.legend}>
                <Row gap="xxs">
                    <View style={[styles.dot, { backgroundColor: colors.text }]} />
                    <AppText variant="caption" color="muted">
                        {t('grades.grade')}
                    </AppText>
                </Row>
                <Row gap="xxs">
                    <View style={[styles.line, { backgroundColor: colors.chartLine }]} />
                    <AppText variant="caption" color="muted">
                        {t('grades.runningAverage')}
                    </AppText>
                </Row>
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    plot: { height: PLOT_HEIGHT + spacing.lg, overflow: 'hidden', pointerEvents: 'none' },
    dates: { marginLeft: Y_AXIS_WIDTH },
    singleDate: { justifyContent: 'center' },
    legend: { marginTop: spacing.xs },
    dot: { width: 9, height: 9, borderRadius: radii.pill },
    line: { width: 14, height: 4, borderRadius: radii.pill },
});

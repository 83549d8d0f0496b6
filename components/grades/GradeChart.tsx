import { listGradeValues, type GradeEntry } from '@zvono/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import { useI18n } from '@/src/i18n/context';
import { radii, spacing, useColors } from '@/src/theme';

const PLOT_HEIGHT = 130;
const Y_AXIS_WIDTH = 20;

/** `grades` is oldest first and not empty. */
type Props = { grades: GradeEntry[] };

/** The first and the last grade, and the middle one when a grade is plotted at the centre. */
function listLabelledGrades(grades: GradeEntry[]): GradeEntry[] {
    const lastIndex = grades.length - 1;
    return grades.filter((_grade, index) => [0, lastIndex / 2, lastIndex].includes(index));
}

type PlotModule = typeof import('./GradePlot');

function loadPlotModule(): Promise<PlotModule | null> {
    return import('./GradePlot').catch(() => null);
}

/** The chart library is large, so it loads after the first layout. Null when a browser cannot fetch it. */
function usePlotModule(isLaidOut: boolean): PlotModule | null | undefined {
    const [plotModule, setPlotModule] = useState<PlotModule | null>();
    useEffect(() => {
        if (isLaidOut) void loadPlotModule().then(setPlotModule);
    }, [isLaidOut]);
    return plotModule;
}

export default function GradeChart({ grades }: Props): ReactNode {
    const { t, formatDate } = useI18n();
    const colors = useColors();
    const [width, setWidth] = useState(0);
    const plotModule = usePlotModule(width > 0);
    const values = listGradeValues(grades);
    if (plotModule === null) return null;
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
                {plotModule && width > 0 ? (
                    <plotModule.default
                        key={values.join()}
                        values={values}
                        width={width - Y_AXIS_WIDTH}
                        height={PLOT_HEIGHT}
                        yAxisWidth={Y_AXIS_WIDTH}
                    />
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

import {
    formatAverage,
    formatSurnameFirst,
    GRADE_LABELS,
    localizeText,
    type ClassGrades,
    type ClassOverviewRow,
} from '@zvono/contract';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import { useFormat } from '@/src/i18n/useFormat';
import { spacing, useColors, useIsWide } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';
import OverviewCell from './OverviewCell';

// The names and the cells scroll separately, so both need fixed sizes. They grow with the text.
const ROW_HEIGHT = 48;
const CELL_WIDTH = 56;
const HEADER_HEIGHT = 108;
const MAX_FONT_SCALE = 2;

type Props = { subjects: ClassGrades['subjects']; rows: ClassOverviewRow[] };

function StudentLabel({ row }: { row: ClassOverviewRow }): ReactNode {
    const { language } = useFormat();
    const { overallAverage, success, failingSubjectNames } = row;
    return (
        <>
            <View style={styles.fill}>
                <AppText variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
                    {formatSurnameFirst(row)}
                </AppText>
                <AppText variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit>
                    {joinDetails(
                        formatAverage(overallAverage, language),
                        success && localizeText(GRADE_LABELS[success.grade], language),
                    )}
                </AppText>
            </View>
            {failingSubjectNames.length > 0 ? (
                <Icon name="alert-circle" size={16} tone="danger" />
            ) : null}
        </>
    );
}

/** Subjects by students, with the subject names and the student names fixed. Fills its parent. */
export default function OverviewMatrix({ subjects, rows }: Props): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const headerScroll = useRef<ScrollView>(null);
    const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
    const cellWidth = CELL_WIDTH * scale;
    const headerHeight = HEADER_HEIGHT * scale;
    const nameColumn = [
        useIsWide() ? styles.wideNames : styles.names,
        { borderColor: colors.border },
    ];
    const rowStyle = [styles.row, { height: ROW_HEIGHT * scale, borderColor: colors.border }];
    return (
        <Card style={styles.card}>
            <View style={[styles.columns, { backgroundColor: colors.well }]}>
                <View style={[nameColumn, styles.corner]}>
                    <AppText variant="label" color="accent">
                        {t('common.student')}
                    </AppText>
                    <AppText variant="caption" color="muted">
                        {t('grades.overallAverage')}
                    </AppText>
                </View>
                <ScrollView
                    ref={headerScroll}
                    horizontal
                    scrollEnabled={false}
                    showsHorizontalScrollIndicator={false}
                >
                    {subjects.map(({ key, name }) => (
                        <View
                            key={key}
                            style={[styles.headerCell, { width: cellWidth, height: headerHeight }]}
                        >
                            <AppText
                                variant="small"
                                color="accent"
                                numberOfLines={3}
                                style={[styles.subjectName, { width: headerHeight - spacing.lg }]}
                            >
                                {name}
                            </AppText>
                        </View>
                    ))}
                </ScrollView>
            </View>
            <ScrollView contentContainerStyle={styles.columns}>
                <View style={nameColumn}>
                    {rows.map((row) => (
                        <View key={row.id} style={[rowStyle, styles.studentLabel]}>
                            <StudentLabel row={row} />
                        </View>
                    ))}
                </View>
                <ScrollView
                    horizontal
                    tabIndex={0}
                    bounces={false}
                    scrollEventThrottle={16}
                    onScroll={({ nativeEvent }) =>
                        headerScroll.current?.scrollTo({
                            x: nativeEvent.contentOffset.x,
                            animated: false,
                        })
                    }
                >
                    <View>
                        {rows.map(({ id, fullName, cells }) => (
                            <View key={id} style={rowStyle}>
                                {cells.map((cell) => (
                                    <OverviewCell
                                        key={cell.subjectName}
                                        cell={cell}
                                        studentName={fullName}
                                        width={cellWidth}
                                    />
                                ))}
                            </View>
                        ))}
                    </View>
                </ScrollView>
            </ScrollView>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexShrink: 1, gap: 0, padding: 0, marginBottom: spacing.sm, overflow: 'hidden' },
    fill: { flex: 1 },
    columns: { flexDirection: 'row' },
    names: { width: '44%', borderRightWidth: 1 },
    wideNames: { width: 240, borderRightWidth: 1 },
    corner: { justifyContent: 'flex-end', padding: spacing.sm },
    headerCell: { alignItems: 'center', justifyContent: 'center' },
    subjectName: { transform: [{ rotate: '-90deg' }] },
    row: { flexDirection: 'row', borderTopWidth: 1 },
    studentLabel: { alignItems: 'center', paddingLeft: spacing.sm, paddingRight: spacing.xxs },
});

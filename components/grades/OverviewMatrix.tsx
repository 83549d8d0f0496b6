import {
    formatAverage,
    formatSurnameFirst,
    MIN_GRADE,
    type ClassOverviewCell,
    type ClassOverviewRow,
} from '@zvono/contract';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import { useI18n } from '@/src/i18n/context';
import { createThemedStyles, MAX_FONT_SCALE, spacing, useFontScale, useIsWide } from '@/src/theme';
import { ROWS_PER_SCREEN, useProgressiveList } from '@/src/utils/useProgressiveList';
import OverviewCell from './OverviewCell';

// The names and the cells scroll separately, so both need fixed sizes. They grow with the text.
const ROW_HEIGHT = 48;
const CELL_WIDTH = 52;
const HEADER_HEIGHT = 104;
const NAME_LINE_COUNT = 2;
const COLUMNS_PER_SCREEN = 4;

/** `rows` is not empty. */
type Props = { rows: ClassOverviewRow[]; onOpenStudent: (studentId: string) => void };

function StudentLabel({ row, lineCount }: { row: ClassOverviewRow; lineCount: number }): ReactNode {
    const { language } = useI18n();
    const styles = useStyles();
    const tone = row.failingSubjectNames.length > 0 ? 'danger' : undefined;
    return (
        <>
            <AppText
                variant="captionStrong"
                tone={tone}
                maxFontSizeMultiplier={1.2}
                numberOfLines={lineCount}
                style={styles.name}
            >
                {formatSurnameFirst(row)}
            </AppText>
            <View style={styles.centered}>
                {tone ? <Icon name="alert-circle" size={16} tone={tone} /> : null}
                <AppText variant="small" color="accent" maxFontSizeMultiplier={1.2}>
                    {formatAverage(row.overallAverage, language)}
                </AppText>
            </View>
        </>
    );
}

/** Subjects by students, with the subject names and the student names fixed. Fills its parent. */
export default function OverviewMatrix({ rows, onOpenStudent }: Props): ReactNode {
    const { t } = useI18n();
    const styles = useStyles();
    const isWide = useIsWide();
    const headerScroll = useRef<ScrollView>(null);
    const scale = Math.min(Math.max(useFontScale(), 1), MAX_FONT_SCALE);
    const widthStyle = scale === 1 ? styles.cellWidth : { width: CELL_WIDTH * scale };
    const headerHeight = HEADER_HEIGHT * scale;
    const nameColumn = [styles.names, isWide && styles.wideNames];
    const rowStyle = [styles.row, scale > 1 && { height: ROW_HEIGHT * scale }];
    const shownRows = useProgressiveList(rows, ROWS_PER_SCREEN);
    const hasSuccessColumn = rows.some(({ success }) => success !== null);

    function listCells({ cells, success }: ClassOverviewRow): ClassOverviewCell[] {
        if (!hasSuccessColumn) return cells;
        return cells.concat({
            subjectName: t('grades.overallSuccess'),
            average: success?.average ?? null,
            finalValue: success?.grade ?? null,
            isFailing: success?.grade === MIN_GRADE,
        });
    }

    const shownColumns = useProgressiveList(
        listCells(rows[0]),
        isWide ? Infinity : COLUMNS_PER_SCREEN,
    );
    return (
        <Card style={styles.card}>
            <View style={[styles.columns, styles.header]}>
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
                    contentContainerStyle={styles.grow}
                >
                    {shownColumns.map(({ subjectName }) => (
                        <View
                            key={subjectName}
                            style={[
                                styles.centered,
                                styles.grow,
                                widthStyle,
                                { height: headerHeight },
                            ]}
                        >
                            <View style={[styles.rotated, { width: headerHeight - spacing.lg }]}>
                                <AppText variant="small" color="accent" numberOfLines={3}>
                                    {subjectName}
                                </AppText>
                            </View>
                        </View>
                    ))}
                </ScrollView>
            </View>
            <ScrollView contentContainerStyle={styles.columns}>
                <View style={nameColumn}>
                    {shownRows.map((row) => (
                        <Touchable
                            key={row.id}
                            onPress={() => onOpenStudent(row.id)}
                            style={[rowStyle, styles.studentLabel]}
                        >
                            <StudentLabel
                                row={row}
                                lineCount={Math.floor(NAME_LINE_COUNT * scale)}
                            />
                        </Touchable>
                    ))}
                </View>
                <ScrollView
                    horizontal
                    tabIndex={0}
                    bounces={false}
                    contentContainerStyle={styles.grow}
                    scrollEventThrottle={16}
                    onScroll={({ nativeEvent }) =>
                        headerScroll.current?.scrollTo({
                            x: nativeEvent.contentOffset.x,
                            animated: false,
                        })
                    }
                >
                    <View style={styles.grow}>
                        {shownRows.map((row) => (
                            <View key={row.id} style={rowStyle}>
                                {listCells(row)
                                    .slice(0, shownColumns.length)
                                    .map((cell) => (
                                        <OverviewCell
                                            key={cell.subjectName}
                                            cell={cell}
                                            studentName={row.fullName}
                                            widthStyle={widthStyle}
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

const useStyles = createThemedStyles((colors) => ({
    card: { flexShrink: 1, gap: 0, padding: 0, marginBottom: spacing.sm, overflow: 'hidden' },
    grow: { flexGrow: 1 },
    centered: { alignItems: 'center', justifyContent: 'center' },
    rotated: { transform: [{ rotate: '-90deg' }] },
    columns: { flexDirection: 'row' },
    header: { backgroundColor: colors.well },
    names: { width: '47%', borderRightWidth: 1, borderColor: colors.border },
    wideNames: { width: 240 },
    cellWidth: { width: CELL_WIDTH },
    corner: { justifyContent: 'flex-end', padding: spacing.sm },
    row: {
        flexDirection: 'row',
        height: ROW_HEIGHT,
        borderTopWidth: 1,
        borderColor: colors.border,
    },
    studentLabel: { alignItems: 'center', paddingLeft: spacing.sm, paddingRight: spacing.xs },
    name: { flex: 1, marginRight: spacing.xxs },
}));

import { LESSON_NUMBERS, type LessonTimes, type SlotDetails } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import WeekdayHeading from '@/components/ui/WeekdayHeading';
import { useI18n } from '@/src/i18n/context';
import { MAX_GRID_FONT_SCALE, spacing, useIsWide } from '@/src/theme';
import { formatCell, listCellSlots, type GridCell } from './gridCells';
import WeekGridCell from './WeekGridCell';

type Props = {
    weekdays: number[];
    slots: SlotDetails[];
    /** This week's bell periods, shown beside the lesson numbers on a wide screen. */
    periods: LessonTimes[];
    clashingSlotIds: string[];
    onSelect: (cell: GridCell) => void;
};

export default function WeekGrid({
    weekdays,
    slots,
    periods,
    clashingSlotIds,
    onSelect,
}: Props): ReactNode {
    const { t, language } = useI18n();
    const isWide = useIsWide();
    const numberColumnStyle = isWide ? styles.wideNumberColumn : styles.numberColumn;
    const subjectNames = slots.map((slot) => slot.subjectName);

    function renderCell(cell: GridCell): ReactNode {
        const cellSlots = listCellSlots(slots, cell);
        return (
            <WeekGridCell
                key={cell.weekday}
                label={formatCell(t, language, cell)}
                slots={cellSlots}
                subjectNames={subjectNames}
                hasClash={cellSlots.some(({ id }) => clashingSlotIds.includes(id))}
                onPress={() => onSelect(cell)}
            />
        );
    }

    return (
        <Card style={[styles.card, !isWide && styles.narrowCard]}>
            <Row gap="xxs" style={styles.header}>
                <View style={numberColumnStyle} />
                {weekdays.map((weekday) => (
                    <WeekdayHeading key={weekday} weekday={weekday} abbreviated={!isWide} />
                ))}
            </Row>
            {LESSON_NUMBERS.map((lessonNo) => (
                <Row key={lessonNo} fill gap="xxs">
                    <View style={numberColumnStyle}>
                        <AppText
                            variant="strong"
                            color="accent"
                            align="center"
                            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                        >
                            {lessonNo}
                        </AppText>
                        {isWide && periods[lessonNo - 1] ? (
                            <AppText
                                variant="caption"
                                color="muted"
                                align="center"
                                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                            >
                                {periods[lessonNo - 1].start}
                            </AppText>
                        ) : null}
                    </View>
                    {weekdays.map((weekday) => renderCell({ weekday, lessonNo }))}
                </Row>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xxs },
    narrowCard: { padding: spacing.xs },
    header: { paddingVertical: spacing.xxs },
    numberColumn: { width: 18, justifyContent: 'center' },
    wideNumberColumn: { width: 52, justifyContent: 'center' },
});

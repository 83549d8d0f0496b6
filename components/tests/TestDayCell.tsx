import {
    findDayException,
    getTestLoad,
    hasSubjectLesson,
    type IsoDate,
    type TestPlan,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import { useI18n } from '@/src/i18n/context';
import { radii, TOUCH_TARGET, useColors } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';
import TestDots from './TestDots';

type Props = {
    date: IsoDate;
    plan: TestPlan;
    selected: boolean;
    disabled: boolean;
    onPress: () => void;
};

export default function TestDayCell({ date, plan, selected, disabled, onPress }: Props): ReactNode {
    const { t, formatDate } = useI18n();
    const colors = useColors();
    const { dayCount, isFull } = getTestLoad(plan.testDates, date);
    const hasLesson = hasSubjectLesson(plan.timetable, plan.subjectId, date);
    const isHoliday = findDayException(plan.timetable, date)?.followsWeekday === null;

    const color = selected ? 'onSelected' : 'text';
    const tone = isFull && !selected ? 'danger' : undefined;
    const label = joinDetails(
        formatDate(date, 'longWithWeekday'),
        dayCount > 0 && t('tests.testCount', { count: dayCount }),
        isFull && t('tests.picker.full'),
        hasLesson && t('tests.picker.lesson'),
        isHoliday && t('tests.picker.noSchool'),
    );
    return (
        <Touchable
            role="radio"
            aria-checked={selected}
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            style={[
                styles.cell,
                { borderColor: hasLesson ? colors.chartLine : colors.transparent },
                hasLesson && { backgroundColor: colors.well },
                isFull && { backgroundColor: colors.tones.danger.background },
                selected && { backgroundColor: colors.selected, borderColor: colors.selected },
            ]}
        >
            <AppText variant="strong" color={color} tone={tone} maxFontSizeMultiplier={1.5}>
                {Number(date.slice(-2))}
            </AppText>
            <View style={styles.markers}>
                {isHoliday ? <Icon name="beach" size={12} color={color} tone={tone} /> : null}
                {isFull ? <Icon name="lock" size={11} color={color} tone={tone} /> : null}
                {dayCount > 0 ? <TestDots count={dayCount} color={color} /> : null}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    cell: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: TOUCH_TARGET,
        borderWidth: 1,
        borderRadius: radii.well,
    },
    markers: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 12 },
});

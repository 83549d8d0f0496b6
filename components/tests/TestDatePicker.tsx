import {
    addDays,
    countDaysBetween,
    formatDateSpan,
    formatWeekday,
    getTestLoad,
    getWeekStart,
    MAX_TESTS_PER_WEEK,
    SCHOOL_WEEKDAYS,
    type IsoDate,
    type TestPlan,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import RoundButton from '@/components/ui/RoundButton';
import { useI18n } from '@/src/i18n/context';
import { spacing, type Tone } from '@/src/theme';
import TestDayCell from './TestDayCell';

const WEEK_DAY_OFFSETS = [0, 7, 14, 21];
const PAGE_DAY_COUNT = WEEK_DAY_OFFSETS.length * 7;

const LEGEND = [
    { label: 'tests.picker.lesson', icon: 'square-rounded-outline', tone: 'gold' },
    { label: 'tests.picker.test', icon: 'circle-medium', tone: undefined },
    { label: 'tests.picker.full', icon: 'lock', tone: 'danger' },
    { label: 'tests.picker.noSchool', icon: 'beach', tone: undefined },
] as const;

type Props = {
    plan: TestPlan;
    today: IsoDate;
    /** Empty until a date is picked. */
    value: IsoDate;
    onChange: (date: IsoDate) => void;
};

function GridLabel({ text, tone }: { text: string; tone?: Tone }): ReactNode {
    return (
        <AppText
            variant="small"
            color="muted"
            tone={tone}
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
        >
            {text}
        </AppText>
    );
}

/** Four weeks with the class's tests, its full days and the subject's lessons. */
export default function TestDatePicker({ plan, today, value, onChange }: Props): ReactNode {
    const { t, language } = useI18n();
    const { startDate = today, endDate = today } = plan.timetable.year ?? {};
    const minDate = startDate > today ? startDate : today;
    const firstWeekStart = getWeekStart(minDate);
    const [pageIndex, setPageIndex] = useState(() =>
        Math.floor(countDaysBetween(firstWeekStart, value || minDate) / PAGE_DAY_COUNT),
    );
    const pageStart = addDays(firstWeekStart, pageIndex * PAGE_DAY_COUNT);
    const pageEnd = addDays(pageStart, PAGE_DAY_COUNT - 1);

    function renderWeek(weekStart: IsoDate): ReactNode {
        const { weekCount } = getTestLoad(plan.testDates, weekStart);
        const dates = SCHOOL_WEEKDAYS.map((weekday) => addDays(weekStart, weekday - 1));
        return (
            <View key={weekStart} style={styles.week}>
                {dates.map((date) => (
                    <TestDayCell
                        key={date}
                        date={date}
                        plan={plan}
                        selected={date === value}
                        disabled={date !== value && (date < minDate || date > endDate)}
                        onPress={() => onChange(date)}
                    />
                ))}
                <GridLabel
                    text={`${weekCount}/${MAX_TESTS_PER_WEEK}`}
                    tone={weekCount >= MAX_TESTS_PER_WEEK ? 'danger' : undefined}
                />
            </View>
        );
    }

    return (
        <Column gap="xxs">
            <Row spread>
                <RoundButton
                    icon="chevron-left"
                    variant="well"
                    label={t('tests.picker.earlier')}
                    disabled={pageIndex <= 0}
                    onPress={() => setPageIndex(pageIndex - 1)}
                />
                <AppText variant="strong" align="center">
                    {formatDateSpan({ startDate: pageStart, endDate: pageEnd }, language, 'short')}
                </AppText>
                <RoundButton
                    icon="chevron-right"
                    variant="well"
                    label={t('tests.picker.later')}
                    disabled={pageEnd >= endDate}
                    onPress={() => setPageIndex(pageIndex + 1)}
                />
            </Row>
            <View aria-hidden style={styles.week}>
                {SCHOOL_WEEKDAYS.map((weekday) => (
                    <GridLabel
                        key={weekday}
                        text={formatWeekday(weekday, language, 'weekdayShort')}
                    />
                ))}
                <GridLabel text={t('tests.picker.week')} />
            </View>
            <Column gap="xxs" role="radiogroup" aria-label={t('common.date')}>
                {WEEK_DAY_OFFSETS.map((offset) => renderWeek(addDays(pageStart, offset)))}
            </Column>
            <View aria-hidden style={styles.legend}>
                {LEGEND.map(({ label, icon, tone }) => (
                    <Row key={label} gap="xxs">
                        <Icon name={icon} size={14} tone={tone} />
                        <AppText variant="caption" color="muted">
                            {t(label)}
                        </AppText>
                    </Row>
                ))}
            </View>
        </Column>
    );
}

const styles = StyleSheet.create({
    week: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    label: { flex: 1 },
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: spacing.sm,
    },
});

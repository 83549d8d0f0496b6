import {
    capitalizeText,
    filterEntriesByDate,
    ISO_DATE_FORMAT,
    listEntryKinds,
    WEEKDAYS,
} from '@zvono/contract';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import WeekdayHeading from '@/components/ui/WeekdayHeading';
import { useI18n } from '@/src/i18n/context';
import { spacing } from '@/src/theme';
import DateStepper from '../forms/DateStepper';
import CalendarDay, { MonthContext, type MonthState } from './CalendarDay';
import EntryDot from './EntryDot';

const MONDAY = 1;

// CalendarDay ignores the library's `accessibilityLabel`, so it gets the format that is fastest to apply.
LocaleConfig.locales[LocaleConfig.defaultLocale].formatAccessibilityLabel = 'd';

function WeekdayHeader(): ReactNode {
    return (
        <View aria-hidden style={styles.weekdays}>
            {WEEKDAYS.map((weekday) => (
                <WeekdayHeading key={weekday} weekday={weekday} abbreviated />
            ))}
        </View>
    );
}

/** The month of `selectedDate`, with a dot for each kind of entry on a day. */
export default function MonthCard({
    selectedDate,
    today,
    entries,
    onSelect,
}: MonthState): ReactNode {
    const { t, formatDate } = useI18n();
    const monthStart = dayjs(selectedDate).startOf('month');
    const firstDate = monthStart.format(ISO_DATE_FORMAT);
    const monthEntries = filterEntriesByDate(
        entries,
        firstDate,
        monthStart.endOf('month').format(ISO_DATE_FORMAT),
    );
    const kinds = listEntryKinds(monthEntries);
    const labelsByKind = new Map(kinds.map((kind) => [kind, t(`calendar.kinds.${kind}`)]));
    const title = capitalizeText(formatDate(selectedDate, 'monthWithYear'));

    function stepMonth(direction: number): void {
        const target = monthStart.add(direction, 'month');
        onSelect(target.isSame(today, 'month') ? today : target.format(ISO_DATE_FORMAT));
    }

    return (
        <Card>
            <DateStepper
                unit="month"
                title={title}
                onStep={stepMonth}
                onReset={monthStart.isSame(today, 'month') ? undefined : () => onSelect(today)}
            />
            <View role="radiogroup" aria-label={title} style={styles.grid}>
                <MonthContext
                    value={{ selectedDate, today, entries: monthEntries, labelsByKind, onSelect }}
                >
                    {/* Remounted by key, because the library announces a change of month in English. */}
                    <Calendar
                        key={firstDate}
                        current={firstDate}
                        firstDay={MONDAY}
                        hideExtraDays
                        customHeader={WeekdayHeader}
                        dayComponent={CalendarDay}
                        theme={calendarTheme}
                    />
                </MonthContext>
            </View>
            {kinds.length > 0 ? (
                <View style={styles.legend}>
                    {kinds.map((kind) => (
                        <Row key={kind} gap="xxs">
                            <EntryDot kind={kind} />
                            <AppText variant="caption" color="muted">
                                {labelsByKind.get(kind)}
                            </AppText>
                        </Row>
                    ))}
                </View>
            ) : null}
        </Card>
    );
}

// The library registers its styles when it mounts, and a new one makes a browser restyle the page.
const calendarTheme = {
    calendarBackground: 'transparent',
    'stylesheet.calendar.main': StyleSheet.create({
        container: { paddingHorizontal: 5 },
        week: { flexDirection: 'row', marginVertical: 1 },
    }),
};

const styles = StyleSheet.create({
    // The grid takes the card's padding, which keeps each day 44 wide on a 360 wide phone.
    grid: { marginHorizontal: -spacing.sm },
    weekdays: { flexDirection: 'row', paddingBottom: spacing.xxs },
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: spacing.sm,
        rowGap: spacing.xxs,
    },
});

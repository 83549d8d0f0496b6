import {
    filterEntriesByDate,
    listEntryKinds,
    type CalendarEntry,
    type IsoDate,
} from '@zvono/contract';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import AppText from '@/components/ui/AppText';
import Touchable from '@/components/ui/Touchable';
import { useFormat } from '@/src/i18n/useFormat';
import { radii, TOUCH_TARGET, useColors } from '@/src/theme';
import EntryDot from './EntryDot';

/** Seven columns share a phone's width, so the grid's text cannot grow further. */
export const MAX_CALENDAR_FONT_SCALE = 1.3;

export type MonthState = {
    selectedDate: IsoDate;
    /** The school's date. The library's own "today" is the device's. */
    today: IsoDate;
    entries: CalendarEntry[];
    onSelect: (date: IsoDate) => void;
};

/** react-native-calendars passes a day component only its own props, so the rest comes by context. */
export const MonthContext = createContext<MonthState | null>(null);

type Props = { date?: DateData };

export default function CalendarDay({ date }: Props): ReactNode {
    const { t } = useTranslation();
    const { formatDate } = useFormat();
    const colors = useColors();
    const month = use(MonthContext);
    if (!date || !month) return null;

    const { dateString, day } = date;
    const isSelected = dateString === month.selectedDate;
    const isToday = dateString === month.today;
    const kinds = listEntryKinds(filterEntriesByDate(month.entries, dateString));
    const labels = [
        formatDate(dateString, 'longWithWeekday'),
        ...(isToday ? [t('common.today')] : []),
        ...kinds.map((kind) => t(`calendar.kinds.${kind}`)),
    ];
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={labels.join(', ')}
            onPress={() => month.onSelect(dateString)}
            style={styles.day}
        >
            <View
                style={[
                    styles.number,
                    { borderColor: isToday ? colors.chartLine : colors.transparent },
                    isSelected && { backgroundColor: colors.selected },
                ]}
            >
                <AppText
                    variant="strong"
                    color={isSelected ? 'onSelected' : 'text'}
                    maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
                >
                    {day}
                </AppText>
            </View>
            <View style={styles.dots}>
                {kinds.map((kind) => (
                    <EntryDot key={kind} kind={kind} />
                ))}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    day: { alignSelf: 'stretch', alignItems: 'center', gap: 2, minHeight: TOUCH_TARGET },
    number: {
        minWidth: 36,
        minHeight: 36,
        borderWidth: 2,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    dots: { flexDirection: 'row', gap: 3, height: 8 },
});

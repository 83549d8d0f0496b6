import {
    filterEntriesByDate,
    listEntryKinds,
    type CalendarEntry,
    type CalendarEntryKind,
    type IsoDate,
} from '@zvono/contract';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import AppText from '@/components/ui/AppText';
import Touchable from '@/components/ui/Touchable';
import { useI18n } from '@/src/i18n/context';
import {
    createThemedStyles,
    MAX_GRID_FONT_SCALE,
    radii,
    typography,
    useFontScale,
} from '@/src/theme';
import EntryDot from './EntryDot';

const CIRCLE_SIZE = 36;
const DOTS_HEIGHT = 10;

export type MonthState = {
    selectedDate: IsoDate;
    /** The school's date. The library's own "today" is the device's. */
    today: IsoDate;
    entries: CalendarEntry[];
    onSelect: (date: IsoDate) => void;
};

type MonthContextValue = MonthState & { labelsByKind: Map<CalendarEntryKind, string> };

/** react-native-calendars passes a day component only its own props, so the rest comes by context. */
export const MonthContext = createContext<MonthContextValue | null>(null);

type Props = { date?: DateData };

/** The offset that centres the day's number on the circle. */
function getNumberTop(fontScale: number): number {
    return (CIRCLE_SIZE - typography.strong.lineHeight * fontScale) / 2;
}

export default function CalendarDay({ date }: Props): ReactNode {
    const { t, formatDate } = useI18n();
    const styles = useStyles();
    const fontScale = Math.min(useFontScale(), MAX_GRID_FONT_SCALE);
    const month = use(MonthContext);
    if (!date || !month) return null;

    const { dateString, day } = date;
    const isSelected = dateString === month.selectedDate;
    const isToday = dateString === month.today;
    const kinds = listEntryKinds(filterEntriesByDate(month.entries, dateString));
    const label = [
        formatDate(dateString, 'longWithWeekday'),
        ...(isToday ? [t('common.today')] : []),
        ...kinds.map((kind) => month.labelsByKind.get(kind)),
    ].join(', ');
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => month.onSelect(dateString)}
            style={styles.day}
        >
            {isToday || isSelected ? (
                <View
                    style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}
                />
            ) : null}
            <AppText
                variant="strong"
                color={isSelected ? 'onSelected' : 'text'}
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                align="center"
                style={[styles.number, fontScale !== 1 && { top: getNumberTop(fontScale) }]}
            >
                {day}
            </AppText>
            {kinds.map((kind) => (
                <EntryDot key={kind} kind={kind} />
            ))}
        </Touchable>
    );
}

// Only the dots are in the flow, so that they need no view around them.
const useStyles = createThemedStyles((colors) => ({
    day: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'center',
        gap: 3,
        height: CIRCLE_SIZE + DOTS_HEIGHT,
        paddingBottom: 1,
    },
    number: { position: 'absolute', top: getNumberTop(1), left: 0, right: 0 },
    circle: {
        position: 'absolute',
        top: 0,
        width: CIRCLE_SIZE,
        height: CIRCLE_SIZE,
        borderRadius: radii.pill,
    },
    today: { borderWidth: 2, borderColor: colors.chartLine },
    selected: { backgroundColor: colors.selected },
}));

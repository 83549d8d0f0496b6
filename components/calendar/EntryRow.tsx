import {
    capitalizeText,
    formatDate,
    type CalendarEntry,
    type EventSpan,
    type Language,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import AppText from '@/components/ui/AppText';
import IconWell from '@/components/ui/IconWell';
import ListRow from '@/components/ui/ListRow';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import { ENTRY_STYLES } from './entryStyles';

type Props = {
    entry: CalendarEntry;
    className?: string;
    /** For a row that does not stand under its day's heading. */
    showDate?: boolean;
    onPress?: () => void;
};

function formatSpan(span: EventSpan, language: Language, showDate: boolean): string {
    const { startDate, endDate, startTime, endTime } = span;
    const [firstDay, lastDay] = [startDate, endDate].map((date) =>
        formatDate(date, language, 'shortWithWeekday'),
    );
    if (startDate === endDate) {
        return joinDetails(showDate && firstDay, endTime ? `${startTime}–${endTime}` : startTime);
    }
    return startTime
        ? `${firstDay}, ${startTime} – ${lastDay}, ${endTime}`
        : `${firstDay} – ${lastDay}`;
}

export default function EntryRow({
    entry,
    className,
    showDate = false,
    onPress,
}: Props): ReactNode {
    const { t, language } = useI18n();
    // A test's title already names its kind.
    const kindLabel = entry.kind !== 'test' && t(`calendar.kinds.${entry.kind}`);
    return (
        <ListRow
            leading={<IconWell {...ENTRY_STYLES[entry.kind]} />}
            title={entry.title}
            subtitle={joinDetails(
                capitalizeText(formatSpan(entry, language, showDate)),
                kindLabel,
                className,
            )}
            onPress={onPress}
        >
            {entry.description ? <AppText variant="caption">{entry.description}</AppText> : null}
        </ListRow>
    );
}

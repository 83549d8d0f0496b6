import {
    capitalizeText,
    filterEntriesByDate,
    type CalendarEntry,
    type CalendarEntryKind,
    type IsoDate,
    type SchoolClass,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import AfterFirstFrame from '@/components/layout/AfterFirstFrame';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import { useI18n } from '@/src/i18n/context';
import EntryRow from './EntryRow';

const MAX_LATER_ENTRIES = 5;

type Props = {
    date: IsoDate;
    entries: CalendarEntry[];
    classes: SchoolClass[];
    editableKind?: CalendarEntryKind;
    onEdit: (entry: CalendarEntry) => void;
};

/** The entries of `date`, and the first few that follow it. */
export default function DayAgenda({
    date,
    entries,
    classes,
    editableKind,
    onEdit,
}: Props): ReactNode {
    const { t, formatDate } = useI18n();
    const dayEntries = filterEntriesByDate(entries, date);
    const laterEntries = entries
        .filter(({ startDate }) => startDate > date)
        .slice(0, MAX_LATER_ENTRIES);

    function renderEntry(entry: CalendarEntry): ReactNode {
        return (
            <EntryRow
                key={entry.id}
                entry={entry}
                className={classes.find(({ id }) => id === entry.classId)?.name}
                showDate={entry.startDate > date}
                onPress={entry.kind === editableKind ? () => onEdit(entry) : undefined}
            />
        );
    }

    return (
        <>
            <Section title={capitalizeText(formatDate(date, 'longWithWeekday'))}>
                <ListCard initialRowCount={3}>
                    {dayEntries.length > 0 ? (
                        dayEntries.map(renderEntry)
                    ) : (
                        <ListRow
                            leading={<IconWell icon="calendar-blank-outline" />}
                            title={t('calendar.emptyDay')}
                            subtitle={t('calendar.emptyDayHint')}
                        />
                    )}
                </ListCard>
            </Section>
            {laterEntries.length > 0 ? (
                <Section title={t('calendar.later')}>
                    <AfterFirstFrame>
                        <ListCard>{laterEntries.map(renderEntry)}</ListCard>
                    </AfterFirstFrame>
                </Section>
            ) : null}
        </>
    );
}

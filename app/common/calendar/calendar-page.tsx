import {
    listCalendarEntries,
    type CalendarEntry,
    type CalendarEvent,
    type CalendarSources,
    type SchoolClass,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import Page from '@/app/shell/page';
import DayAgenda from '@/components/calendar/DayAgenda';
import MonthCard from '@/components/calendar/MonthCard';
import { listNameOptions } from '@/components/forms/options';
import SelectChip from '@/components/forms/SelectChip';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import SplitColumns from '@/components/layout/SplitColumns';
import Button from '@/components/ui/Button';
import RoundButton from '@/components/ui/RoundButton';
import { useCalendarFilter } from '@/hooks/use-calendar';
import { useToday } from '@/hooks/use-clock';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { downloadCalendar } from '@/src/services/calendarApi';
import { mapQuery, type QueryState } from '@/src/utils/queryState';
import { useDateParam } from '../timetable/use-date-param';
import EventForm, { type EditableKind } from './event-form';

type Props = {
    query: QueryState<CalendarSources>;
    /** The classes that staff can filter by and address; empty for a family. */
    classes: SchoolClass[];
    /** The kind of entry that the user adds, edits and deletes. */
    editableKind?: EditableKind;
};

export default function CalendarPage({ query, classes, editableKind }: Props): ReactNode {
    const { t, language } = useI18n();

    const { timeZone, fullName } = useMembership();
    const exportFilter = useCalendarFilter();
    const today = useToday();
    const { date, setDate } = useDateParam();
    const [classId, setClassId] = useState<string | null>(null);
    const [form, setForm] = useState<{ event?: CalendarEvent } | null>(null);

    const classOptions = listNameOptions(classes);
    const entriesQuery = mapQuery(query, (sources) =>
        listCalendarEntries(sources, timeZone, language).filter(
            (entry) => !classId || !entry.classId || entry.classId === classId,
        ),
    );

    function editEntry(entry: CalendarEntry): void {
        setForm({ event: query.data?.events.find(({ id }) => id === entry.id) });
    }

    const addButton = editableKind ? (
        <Button icon="plus" label={t(`calendar.add.${editableKind}`)} onPress={() => setForm({})} />
    ) : null;
    return (
        <Page
            wide
            title={t('calendar.title')}
            action={
                <RoundButton
                    icon="tray-arrow-down"
                    label={t('calendar.export')}
                    onPress={() =>
                        downloadCalendar(exportFilter, `${t('calendar.title')} - ${fullName}.ics`)
                    }
                />
            }
            footer={addButton}
        >
            {classes.length > 1 ? (
                <Row>
                    <SelectChip
                        label={t('common.class')}
                        options={[{ value: null, label: t('common.allClasses') }, ...classOptions]}
                        value={classId}
                        onChange={setClassId}
                    />
                </Row>
            ) : null}
            <QueryView query={entriesQuery}>
                {(entries) => (
                    <SplitColumns
                        first={
                            <MonthCard
                                selectedDate={date}
                                today={today}
                                entries={entries}
                                onSelect={setDate}
                            />
                        }
                        second={
                            <DayAgenda
                                date={date}
                                entries={entries}
                                classes={classes}
                                editableKind={editableKind}
                                onEdit={editEntry}
                            />
                        }
                    />
                )}
            </QueryView>
            {form && editableKind ? (
                <EventForm
                    kind={editableKind}
                    event={form.event}
                    date={date}
                    classOptions={classOptions}
                    onSaved={setDate}
                    onClose={() => setForm(null)}
                />
            ) : null}
        </Page>
    );
}

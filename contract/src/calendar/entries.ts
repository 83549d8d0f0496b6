import { localizeText, type IsoDate, type Language } from '../core';
import { TEST_KIND_LABELS, type TestAnnouncement } from '../tests';
import { formatFollowedWeekday, type DayException } from '../timetable';
import type { CalendarEvent } from './events';
import { getEventSpan, type EventSpan } from './eventTimes';

const CALENDAR_ENTRY_KINDS = ['holiday', 'makeUpDay', 'test', 'event', 'reminder'] as const;
export type CalendarEntryKind = (typeof CALENDAR_ENTRY_KINDS)[number];

export type CalendarSources = {
    events: CalendarEvent[];
    tests: Omit<TestAnnouncement, 'subjectId'>[];
    exceptions: DayException[];
};

/** Anything that the calendar shows. `id` is that of its source row. */
export type CalendarEntry = EventSpan & {
    id: string;
    kind: CalendarEntryKind;
    title: string;
    description: string;
    classId: string | null;
};

const ALL_DAY = { startTime: null, endTime: null };

/** In order of start; all-day entries come first within a day. */
export function listCalendarEntries(
    { events, tests, exceptions }: CalendarSources,
    timeZone: string,
    language: Language,
): CalendarEntry[] {
    const exceptionEntries = exceptions.map(
        ({ id, name, startDate, endDate, followsWeekday }): CalendarEntry => ({
            ...ALL_DAY,
            id,
            kind: followsWeekday ? 'makeUpDay' : 'holiday',
            title: name,
            description: followsWeekday ? formatFollowedWeekday(followsWeekday, language) : '',
            classId: null,
            startDate,
            endDate,
        }),
    );
    const testEntries = tests.map((test): CalendarEntry => ({
        ...ALL_DAY,
        id: test.id,
        kind: 'test',
        title: `${test.subjectName} · ${localizeText(TEST_KIND_LABELS[test.kind], language)}`,
        description: test.topic,
        classId: test.classId,
        startDate: test.date,
        endDate: test.date,
    }));
    const eventEntries = events.map((event): CalendarEntry => ({
        ...getEventSpan(event, timeZone),
        id: event.id,
        kind: event.ownerProfileId ? 'reminder' : 'event',
        title: event.title,
        description: event.description,
        classId: event.classId,
    }));
    return [...exceptionEntries, ...testEntries, ...eventEntries].sort(
        (first, second) =>
            first.startDate.localeCompare(second.startDate) ||
            (first.startTime ?? '').localeCompare(second.startTime ?? ''),
    );
}

/** The entries that cover at least one day from `firstDate` to `lastDate`. */
export function filterEntriesByDate(
    entries: CalendarEntry[],
    firstDate: IsoDate,
    lastDate: IsoDate = firstDate,
): CalendarEntry[] {
    return entries.filter(
        ({ startDate, endDate }) => startDate <= lastDate && firstDate <= endDate,
    );
}

export function listEntryKinds(entries: CalendarEntry[]): CalendarEntryKind[] {
    return CALENDAR_ENTRY_KINDS.filter((kind) => entries.some((entry) => entry.kind === kind));
}

import {
    addDays,
    calendarFilterSchema,
    convertSpanToEventTimes,
    listCalendarEntries,
    parseInput,
    Refusal,
    type CalendarEntry,
    type CalendarFilter,
    type CalendarSources,
} from '@zvono/contract';
import type { Request, Router } from 'express';
import createCalendar, { ICalEventClass, type ICalEventData } from 'ical-generator';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { getRequestLanguage } from '../../http/request';
import { sendDownload } from '../../http/response';
import { SELECT_DAY_EXCEPTIONS } from '../timetable/dayExceptions';
import { buildEventFilter, SELECT_EVENTS } from './events';

type CalendarExport = CalendarSources & {
    schoolName: string;
    timeZone: string;
    classNameById: Record<string, string>;
};

const STUDENT_SCOPE = {
    schoolId: '(select school_id from students where id = $1)',
    testCondition: 't.subject_id in (select subject_id from subject_rosters where student_id = $1)',
};
const SCHOOL_SCOPE = { schoolId: '$1', testCondition: 't.school_id = $1' };

async function readCalendarExport(
    db: Database,
    request: Request,
    { studentId, schoolId }: CalendarFilter,
): Promise<CalendarExport> {
    if (!studentId && !schoolId) throw new Refusal('required', { field: 'schoolId' });
    const scope = studentId ? STUDENT_SCOPE : SCHOOL_SCOPE;
    const eventFilter = buildEventFilter(studentId ? { studentId } : { schoolId });
    const sql = `
        select name as "schoolName", time_zone as "timeZone",
            array(select to_json(item) from (${SELECT_EVENTS} where ${eventFilter.condition}) item) as events,
            array(select to_json(item) from (${SELECT_DAY_EXCEPTIONS} where school_id = schools.id) item) as exceptions,
            array(select to_json(item) from (
                select t.id, t.class_id as "classId", s.name as "subjectName", t.date, t.kind, t.topic
                from test_announcements t join subjects s on s.id = t.subject_id
                where ${scope.testCondition} and t.date > now() - interval '1 year'
            ) item) as tests,
            (select coalesce(json_object_agg(id, name), '{}') from classes where school_id = schools.id) as "classNameById"
        from schools where id = ${scope.schoolId}`;
    return JSON.parse(await db.readRow(request, sql, eventFilter.params));
}

function convertToIcsEvent(
    entry: CalendarEntry,
    { timeZone, classNameById }: CalendarExport,
): ICalEventData {
    const className = entry.classId && classNameById[entry.classId];
    // In iCalendar, the end of an all-day event is the day after its last.
    const times = entry.startTime
        ? convertSpanToEventTimes(entry, timeZone)
        : { allDay: true, start: entry.startDate, end: addDays(entry.endDate, 1) };
    return {
        ...times,
        id: entry.id,
        summary: className ? `${entry.title} (${className})` : entry.title,
        description: entry.description,
        class: entry.kind === 'reminder' ? ICalEventClass.PRIVATE : null,
    };
}

export function registerCalendarExportRoute(router: Router, { db }: ServerContext): void {
    router.get('/calendar.ics', async (request, response) => {
        const source = await readCalendarExport(
            db,
            request,
            parseInput(calendarFilterSchema, request.query),
        );
        const entries = listCalendarEntries(source, source.timeZone, getRequestLanguage(request));
        const calendar = createCalendar({
            // The library writes the name without escaping, so a line break would start a new property.
            name: source.schoolName.replace(/\s+/g, ' '),
            prodId: { company: 'Zvono', product: 'Calendar' },
            events: entries.map((entry) => convertToIcsEvent(entry, source)),
        });
        sendDownload(response, 'zvono.ics', calendar.toString());
    });
}

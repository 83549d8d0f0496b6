import {
    activityFilterSchema,
    activityPatchSchema,
    activitySchema,
    formatSchedule,
    parseInput,
    sortMeetings,
    studentQuerySchema,
    type ActivityPatch,
    type Language,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { insertRow, updateRow, type RowValues } from '../../db/rows';
import { getIdParam, getRequestLanguage } from '../../http/request';
import { sendJson } from '../../http/response';
import { createDeleteHandler } from '../../http/rowHandlers';
import { SELECT_NOTES } from './notes';

const MAX_FAMILY_NOTES = 30;

const ACTIVITY_COLUMNS = `
    a.id, a.school_id as "schoolId", a.name, a.leader_id as "leaderId", a.category, a.description,
    a.schedule, a.meetings, a.accepts_requests as "acceptsRequests", a.archived,
    (select full_name from staff where id = a.leader_id and retired_at is null) as "leaderName"`;

// HAVING leaves the counts null for a caller who can read only some of the members.
const SELECT_ACTIVITIES = `
    select ${ACTIVITY_COLUMNS}, counts.* from activities a
    left join lateral (
        select count(*) filter (where status = 'active')::integer as "memberCount",
            count(*) filter (where status = 'requested')::integer as "requestCount"
        from activity_members where activity_id = a.id and status <> 'finished'
        having a.id = any((select get_managed_activity_ids())::uuid[])
    ) counts on true`;

const SELECT_ACTIVITY_BY_ID = `${SELECT_ACTIVITIES} where a.id = $1`;

const SELECT_STUDENT_ACTIVITIES = `
    with own as materialized (
        select activity_id, json_agg(
            json_build_object('id', id, 'status', status, 'startDate', start_date, 'endDate', end_date)
            order by end_date desc nulls first, created_at desc
        ) as memberships
        from activity_members where student_id = $1 group by activity_id
    )
    select ${ACTIVITY_COLUMNS}, coalesce(own.memberships, '[]') as memberships,
        (
            select coalesce(json_agg(note), '[]') from (
                ${SELECT_NOTES} where activity_id = own.activity_id
                order by created_at desc limit ${MAX_FAMILY_NOTES}
            ) note
        ) as notes
    from activities a left join own on own.activity_id = a.id
    where a.school_id = (select school_id from students where id = $1)
        and (not a.archived or own.activity_id is not null)
    order by a.sort_key`;

/** Structured meetings supply the `schedule` text unless the request has its own. */
function convertToRow({ meetings, ...values }: ActivityPatch, language: Language): RowValues {
    if (!meetings) return values;
    const sortedMeetings = sortMeetings(meetings);
    return {
        ...values,
        meetings: JSON.stringify(sortedMeetings),
        schedule: values.schedule || formatSchedule(sortedMeetings, language),
    };
}

export function registerActivityRoutes(router: Router, { db }: ServerContext): void {
    router.get('/activities', async (request, response) => {
        const query = parseInput(activityFilterSchema, request.query);
        const filter = buildFilter({
            'a.school_id = ?': query.schoolId,
            'a.id in (select activity_id from activity_members where student_id = ? and start_date is not null)':
                query.studentId,
        });
        const sql = `${SELECT_ACTIVITIES} where ${filter.condition} order by a.sort_key`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });

    router.get('/student-activities', async (request, response) => {
        const { studentId } = parseInput(studentQuerySchema, request.query);
        sendJson(response, await db.readList(request, SELECT_STUDENT_ACTIVITIES, [studentId]));
    });

    router.post('/activities', async (request, response) => {
        const input = parseInput(activitySchema, request.body);
        const values = convertToRow(input, getRequestLanguage(request));
        const activity = await db.transactOnce(request, async (transaction) => {
            const id = await insertRow(transaction, 'activities', values);
            return transaction.queryRow(SELECT_ACTIVITY_BY_ID, [id]);
        });
        response.status(201).json(activity);
    });

    router.patch('/activities/:id', async (request, response) => {
        const id = getIdParam(request);
        const patch = parseInput(activityPatchSchema, request.body);
        const values = convertToRow(patch, getRequestLanguage(request));
        const activity = await db.transact(request, async (transaction) => {
            await updateRow(transaction, 'activities', id, values);
            return transaction.queryRow(SELECT_ACTIVITY_BY_ID, [id]);
        });
        response.json(activity);
    });

    router.delete('/activities/:id', createDeleteHandler(db, 'activities'));
}

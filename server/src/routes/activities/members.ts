import {
    activityMemberBatchSchema,
    activityMemberFilterSchema,
    activityMemberPatchSchema,
    activityMemberSchema,
    activityQuerySchema,
    parseInput,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { sendJson } from '../../http/response';
import {
    createDeleteHandler,
    createInsertHandler,
    createUpdateHandler,
    type RowResource,
} from '../../http/rowHandlers';

const MEMBER_COLUMNS = `
    m.id, m.activity_id as "activityId", m.student_id as "studentId", m.status,
    m.start_date as "startDate", m.end_date as "endDate"`;

const SELECT_MEMBERS = `select ${MEMBER_COLUMNS} from activity_members m`;

const MEMBERS: RowResource = {
    table: 'activity_members',
    selectById: `${SELECT_MEMBERS} where m.id = $1`,
};

// Students who have left the school are omitted, which bounds the list.
const SELECT_ROSTER = `
    select ${MEMBER_COLUMNS}, s.full_name as "fullName", s.class_name as "className"
    from activity_members m
    join list_activity_students(
        $1, array(select student_id from activity_members where activity_id = $1)
    ) s on s.id = m.student_id
    where m.activity_id = $1 and m.status <> 'declined'
    order by s.sort_key collate serbian, m.start_date desc`;

const SELECT_CANDIDATES = `
    select s.id, s.full_name as "fullName", s.class_name as "className"
    from list_activity_students($1) s
    where s.id not in (
        select student_id from activity_members where activity_id = $1 and status = 'active'
    )
    order by s.sort_key collate serbian`;

const INSERT_MEMBERS = `
    insert into activity_members as m (activity_id, student_id)
    select $1, unnest($2::uuid[])
    on conflict do nothing
    returning ${MEMBER_COLUMNS}`;

export function registerActivityMemberRoutes(router: Router, { db }: ServerContext): void {
    router.get('/activity-members', async (request, response) => {
        const query = parseInput(activityMemberFilterSchema, request.query);
        const filter = buildFilter({
            'm.activity_id = ?': query.activityId,
            'm.student_id = ?': query.studentId,
            '(m.student_id, m.year_id) in (select student_id, year_id from class_members where class_id = ?)':
                query.classId,
        });
        const sql = `${SELECT_MEMBERS} where ${filter.condition} order by m.created_at`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });

    router.get('/activity-roster', async (request, response) => {
        const { activityId } = parseInput(activityQuerySchema, request.query);
        sendJson(response, await db.readList(request, SELECT_ROSTER, [activityId]));
    });

    router.get('/activity-candidates', async (request, response) => {
        const { activityId } = parseInput(activityQuerySchema, request.query);
        sendJson(response, await db.readList(request, SELECT_CANDIDATES, [activityId]));
    });

    router.post('/activity-members/batch', async (request, response) => {
        const { activityId, studentIds } = parseInput(activityMemberBatchSchema, request.body);
        const items = await db.transactOnce(request, (transaction) =>
            transaction.queryRows(INSERT_MEMBERS, [activityId, studentIds]),
        );
        response.status(201).json({ items });
    });

    router.post('/activity-members', createInsertHandler(db, MEMBERS, activityMemberSchema));
    router.patch(
        '/activity-members/:id',
        createUpdateHandler(db, MEMBERS, activityMemberPatchSchema),
    );
    router.delete('/activity-members/:id', createDeleteHandler(db, MEMBERS.table));
}

import { randomUUID } from 'node:crypto';
import { excuseFilterSchema, excuseInputSchema, parseInput } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { sendJson } from '../../http/response';
import { listFileIds, readMessage } from './messages';

const SELECT_EXCUSES = `
    select x.id, x.student_id as "studentId", x.from_date as "fromDate", x.to_date as "toDate",
        x.lesson_nos as "lessonNos", x.sent_at as "sentAt", (
            select json_build_object('conversationId', m.conversation_id, 'body', m.body, 'attachments', m.attachments)
            from messages m where m.id = x.message_id
        ) as note
    from excuses x`;

export function registerExcuseRoutes(router: Router, { db }: ServerContext): void {
    router.get('/excuses', async (request, response) => {
        const { studentId, classId } = parseInput(excuseFilterSchema, request.query);
        const filter = buildFilter({
            'x.student_id = ?': studentId,
            '(x.student_id, x.year_id) in (select student_id, year_id from enrolments where class_id = ?)':
                classId,
        });
        const sql = `${SELECT_EXCUSES} where ${filter.condition} order by x.sent_at desc`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });

    router.post('/excuses', async (request, response) => {
        const input = parseInput(excuseInputSchema, request.body);
        const message = await db.transactOnce(request, async (transaction) => {
            const { id } = await transaction.queryRow<{ id: string }>(
                'select send_excuse($1, $2, $3, $4, $5, $6, $7, $8, $9) as id',
                [
                    input.conversationId ?? randomUUID(),
                    input.studentId,
                    input.subject,
                    input.clientId ?? randomUUID(),
                    input.body,
                    listFileIds(input),
                    input.fromDate,
                    input.toDate,
                    input.lessonNos,
                ],
            );
            return readMessage(transaction, id);
        });
        response.status(201).json(message);
    });
}

import { randomUUID } from 'node:crypto';
import {
    conversationFilterSchema,
    conversationInputSchema,
    mailboxFilterSchema,
    parseInput,
    type Conversation,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { getIdParam } from '../../http/request';
import { sendJson } from '../../http/response';

const SELECT_CONVERSATION = `
    select json_array_elements(items) as conversation from list_conversations(filter_id => $1)`;

const SELECT_CONVERSATION_PAGE = `
    select * from list_conversations(
        filter_school_id => $1, filter_student_id => $2, filter_role => $3, before_time => $4
    )`;

const SELECT_CONTACTS = `
    select coalesce(staff_id, profile_id) as "participantId", profile_id as "profileId",
        full_name as "fullName", role, is_class_teacher as "isClassTeacher", topics,
        student_id as "studentId", student_name as "studentName",
        class_id as "classId", class_name as "className"
    from list_contacts(coalesce($1, get_contact_student_ids()))
    where school_id = coalesce($2, school_id) and own_role = coalesce($3, own_role)
    order by is_class_teacher desc, build_sort_key(full_name) collate serbian, student_id`;

export function registerConversationRoutes(router: Router, { db }: ServerContext): void {
    router.get('/contacts', async (request, response) => {
        const { studentId, schoolId, role } = parseInput(mailboxFilterSchema, request.query);
        const studentIds = studentId ? [studentId] : null;
        sendJson(
            response,
            await db.readList(request, SELECT_CONTACTS, [studentIds, schoolId, role]),
        );
    });

    router.get('/conversations', async (request, response) => {
        const { schoolId, studentId, role, cursor } = parseInput(
            conversationFilterSchema,
            request.query,
        );
        const params = [schoolId, studentId, role, cursor];
        sendJson(response, await db.readRow(request, SELECT_CONVERSATION_PAGE, params));
    });

    router.get('/conversations/:id', async (request, response) => {
        const row = await db.readRow(request, SELECT_CONVERSATION, [getIdParam(request)]);
        response.json(JSON.parse(row).conversation);
    });

    router.post('/conversations', async (request, response) => {
        const {
            id = randomUUID(),
            studentId,
            participantIds,
            subject,
        } = parseInput(conversationInputSchema, request.body);
        const { conversation } = await db.transactOnce(request, async (transaction) => {
            await transaction.queryRows('select start_conversation($1, $2, $3, $4)', [
                id,
                studentId,
                participantIds,
                subject,
            ]);
            return transaction.queryRow<{ conversation: Conversation }>(SELECT_CONVERSATION, [id]);
        });
        response.status(201).json(conversation);
    });
}

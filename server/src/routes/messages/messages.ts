import { randomUUID } from 'node:crypto';
import {
    classMessageInputSchema,
    MESSAGE_PAGE_SIZE,
    messageFilterSchema,
    messageInputSchema,
    parseInput,
    type Message,
    type MessageInput,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import type { Transaction } from '../../db/transaction';
import { sendJson } from '../../http/response';

// Only the first message of a conversation can be an excuse, so the others skip the look-up.
const SELECT_MESSAGES = `
    select m.id, m.conversation_id as "conversationId", m.sequence_no as "sequenceNo",
        m.sender_id as "senderId", m.client_id as "clientId", m.body, m.attachments,
        m.sent_at as "sentAt", m.read_by as "readBy", (
            select json_build_object('fromDate', from_date, 'toDate', to_date, 'lessonNos', lesson_nos)
            from excuses where m.sequence_no = 1 and message_id = m.id
        ) as excuse
    from messages m`;

export const SELECT_MESSAGE = `${SELECT_MESSAGES} where m.id = $1`;

export function listFileIds({ attachments }: Pick<MessageInput, 'attachments'>): string[] {
    return [...new Set(attachments.map(({ fileId }) => fileId))];
}

export async function sendMessage(transaction: Transaction, input: MessageInput): Promise<Message> {
    const { id } = await transaction.queryRow<{ id: string }>(
        'select send_message($1, $2, $3, $4) as id',
        [input.conversationId, input.clientId ?? randomUUID(), input.body, listFileIds(input)],
    );
    return readMessage(transaction, id);
}

/** Reads the row as JSON, so that `sentAt` has the same format as in lists and events. */
export async function readMessage(transaction: Transaction, id: string): Promise<Message> {
    const { message } = await transaction.queryRow<{ message: Message }>(
        `select to_json(item) as message from (${SELECT_MESSAGE}) item`,
        [id],
    );
    return message;
}

export function registerMessageRoutes(router: Router, { db }: ServerContext): void {
    router.get('/messages', async (request, response) => {
        const { conversationId, cursor } = parseInput(messageFilterSchema, request.query);
        const filter = buildFilter({
            'm.conversation_id = ?': conversationId,
            'm.sequence_no < ?': cursor,
        });
        // The join makes a hidden conversation a 404 instead of an empty page.
        const sql = `
            select page.* from conversations c, (
                select coalesce(json_agg(item), '[]') as items, nullif(min("sequenceNo"), 1)::text as next
                from (
                    ${SELECT_MESSAGES} where ${filter.condition}
                    order by m.sequence_no desc limit ${MESSAGE_PAGE_SIZE}
                ) item
            ) page
            where c.id = $1`;
        sendJson(response, await db.readRow(request, sql, filter.params));
    });

    router.post('/messages', async (request, response) => {
        const input = parseInput(messageInputSchema, request.body);
        const message = await db.transactOnce(request, (transaction) =>
            sendMessage(transaction, input),
        );
        response.status(201).json(message);
    });

    router.post('/class-messages', async (request, response) => {
        const input = parseInput(classMessageInputSchema, request.body);
        const result = await db.transactOnce(request, (transaction) =>
            transaction.queryRow(
                'select send_class_message($1, $2, $3, $4, $5) as "recipientCount"',
                [
                    input.clientId ?? randomUUID(),
                    input.classId,
                    input.subject,
                    input.body,
                    listFileIds(input),
                ],
            ),
        );
        response.status(201).json(result);
    });
}

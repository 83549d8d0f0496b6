import {
    inviteFilterSchema,
    inviteMailingSchema,
    inviteSchema,
    inviteSlipsSchema,
    parseInput,
    type InviteCode,
    type IssuedInvite,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { renderInviteSlips } from '../../documents/inviteSlips';
import { createConcurrencyLimit } from '../../http/concurrencyLimit';
import { getRequestLanguage } from '../../http/request';
import { sendDownload, sendJson } from '../../http/response';
import { createDeleteHandler } from '../../http/rowHandlers';
import { SELECT_INVITE_DETAILS, type InviteDetails } from './inviteDetails';
import { issueMailedCodes, issueVisibleCodes } from './issueInvites';

const SELECT_INVITES = `
    select id, school_id as "schoolId", role, student_id as "studentId", staff_id as "staffId",
        email, expires_at as "expiresAt", used_at as "usedAt"
    from invite_codes`;

// Routes that answer with codes do not use transactOnce, which would store them unhashed.
export function registerInviteCodeRoutes(router: Router, { db, settings }: ServerContext): void {
    const limitConcurrency = createConcurrencyLimit(db, { maxRunning: 2, maxQueued: 20 });

    router.get('/invite-codes', async (request, response) => {
        const query = parseInput(inviteFilterSchema, request.query);
        const filter = buildFilter({
            'school_id = ?': query.schoolId,
            'student_id = ?': query.studentId,
            'staff_id = ?': query.staffId,
        });
        const sql = `${SELECT_INVITES} where ${filter.condition} order by created_at desc`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });

    router.post('/invite-codes', async (request, response) => {
        const input = parseInput(inviteSchema, request.body);
        const invite = await db.transact(request, async (transaction): Promise<IssuedInvite> => {
            const [{ id, code }] = await issueVisibleCodes(transaction, [input]);
            const sql = `${SELECT_INVITES} where id = $1`;
            return { ...(await transaction.queryRow<InviteCode>(sql, [id])), code };
        });
        response.status(201).json(invite);
    });

    router.post('/invite-codes/mail', async (request, response) => {
        const { invites } = parseInput(inviteMailingSchema, request.body);
        const items = await db.transactOnce(request, async (transaction) => {
            const ids = await issueMailedCodes(transaction, invites, getRequestLanguage(request));
            return transaction.queryRows(`${SELECT_INVITES} where id = any($1)`, [ids]);
        });
        response.status(201).json({ items });
    });

    router.post(
        '/invite-codes/slips',
        limitConcurrency(async (request, response) => {
            const { invites } = parseInput(inviteSlipsSchema, request.body);
            // Rendered before the commit, so that a failure revokes no earlier code.
            const pdf = await db.transact(request, async (transaction) => {
                const issuedCodes = await issueVisibleCodes(transaction, invites);
                const details = await transaction.queryRows<InviteDetails>(SELECT_INVITE_DETAILS, [
                    issuedCodes.map(({ id }) => id),
                ]);
                const slips = issuedCodes.map(({ code }, index) => ({ ...details[index], code }));
                return renderInviteSlips(slips, settings.PUBLIC_URL, getRequestLanguage(request));
            });
            sendDownload(response.status(201), 'invites.pdf', pdf);
        }),
    );

    router.delete('/invite-codes/:id', createDeleteHandler(db, 'invite_codes'));
}

import { parseInput, staffContactSchema, type StaffContact } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/transaction';
import { getIdParam } from '../../http/request';

export async function saveStaffContacts(
    transaction: Transaction,
    contacts: StaffContact[],
): Promise<void> {
    await transaction.queryRows(
        `insert into staff_contacts (staff_id, email)
         select * from json_to_recordset($1) item ("staffId" uuid, email text)
         on conflict (staff_id) do update set email = excluded.email`,
        [JSON.stringify(contacts)],
    );
}

export function registerStaffContactRoutes(router: Router, { db }: ServerContext): void {
    router.put('/staff-contacts/:id', async (request, response) => {
        const contact = {
            staffId: getIdParam(request),
            ...parseInput(staffContactSchema, request.body),
        };
        await db.transact(request, (transaction) => saveStaffContacts(transaction, [contact]));
        response.json(contact);
    });
}

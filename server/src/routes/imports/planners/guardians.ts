import { randomUUID } from 'node:crypto';
import { groupBy, type ImportChange } from '@zvono/contract';
import { parseOptionalCell, type SourceRow } from '../reader/sourceRow';
import { buildNameKey, parseFullName } from '../values/names';
import { parseEmail } from '../values/text';
import { listChanges, type ImportContext } from './plan';

export type Contact = {
    id: string;
    studentId: string;
    fullName: string;
    email: string | null;
    isUnlinked: boolean;
};
export type PlannedContact = Contact & { changes: ImportChange[] };

const GUARDIAN_COLUMNS = [
    { nameField: 'guardianName', emailField: 'guardianEmail' },
    { nameField: 'secondGuardianName', emailField: 'secondGuardianEmail' },
] as const;

export async function loadContactsByStudent({
    transaction,
    schoolId,
}: ImportContext): Promise<Map<string, Contact[]>> {
    const contacts = await transaction.queryRows<Contact>(
        `select id, student_id as "studentId", full_name as "fullName", lower(email) as email,
            is_unlinked as "isUnlinked"
         from guardian_contacts where school_id = $1 order by is_unlinked`,
        [schoolId],
    );
    return groupBy(contacts, ({ studentId }) => studentId);
}

/**
 * Matches the row's guardians with `storedContacts` by name, then by e-mail. Empty cells erase
 * nothing, and the contact of an unlinked guardian is not changed.
 */
export function planContacts(
    row: SourceRow,
    studentId: string,
    storedContacts: Contact[],
): PlannedContact[] {
    const guardians = GUARDIAN_COLUMNS.map((fields) => {
        const fullName = parseOptionalCell(row, fields.nameField, parseFullName)?.fullName;
        const email = parseOptionalCell(row, fields.emailField, parseEmail);
        const namesake = fullName
            ? storedContacts.find(
                  (contact) => buildNameKey(contact.fullName) === buildNameKey(fullName),
              )
            : undefined;
        return { ...fields, fullName, email, namesake };
    }).filter(({ fullName, email }) => fullName || email);

    const [firstKey, secondKey] = guardians.map(({ fullName, email }) =>
        fullName ? buildNameKey(fullName) : email,
    );
    if (firstKey === secondKey) guardians.splice(1);

    // Two guardians may share an address, so each stored contact is matched at most once.
    const matchedContacts = new Set(guardians.map(({ namesake }) => namesake));
    return guardians.map((guardian) => {
        const stored =
            guardian.namesake ??
            storedContacts.find(
                (contact) => contact.email === guardian.email && !matchedContacts.has(contact),
            );
        matchedContacts.add(stored);
        if (stored?.isUnlinked) return { ...stored, changes: [] };
        const fullName = guardian.fullName ?? stored?.fullName ?? '';
        const email = guardian.email ?? stored?.email ?? null;
        const changes = listChanges({
            [guardian.nameField]: [stored?.fullName ?? '', fullName],
            [guardian.emailField]: [stored?.email ?? '', email],
        });
        return {
            id: stored?.id ?? randomUUID(),
            studentId,
            fullName,
            email,
            isUnlinked: false,
            changes,
        };
    });
}

export async function saveContacts(
    { transaction, schoolId }: ImportContext,
    contacts: PlannedContact[],
): Promise<void> {
    const changedContacts = contacts.flatMap(({ changes, ...contact }) =>
        changes.length > 0 ? [contact] : [],
    );
    await transaction.queryRows(
        `insert into guardian_contacts (school_id, id, student_id, full_name, email)
         select $1, item.* from json_to_recordset($2) item (id uuid, "studentId" uuid, "fullName" text, email text)
         on conflict (id) do update set full_name = excluded.full_name, email = excluded.email`,
        [schoolId, JSON.stringify(changedContacts)],
    );
}

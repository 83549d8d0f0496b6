import { randomUUID } from 'node:crypto';
import {
    localizeText,
    Refusal,
    type LocalizedText,
    type Staff,
    type StaffContact,
    type StaffRole,
} from '@zvono/contract';
import { saveStaffContacts } from '../../invites/staffContacts';
import { createDuplicateCheck, parseOptionalCell, type SourceRow } from '../reader/sourceRow';
import { buildNameKey, readPersonName } from '../values/names';
import { buildTextKey, parseEmail } from '../values/text';
import { loadStaffByName } from './lookups';
import { listChanges, type ImportContext, type ImportPlan, type RowOutcome } from './plan';

type StoredContact = StaffContact & { unlinkedEmail: string | null };

const ROLE_LABELS: Record<StaffRole, LocalizedText> = {
    teacher: { en: 'Teacher', sr: 'Наставник' },
    admin: { en: 'Administrator', sr: 'Администратор' },
};

/** A job title such as "secretary" is refused: it does not say who may administer the school. */
function parseRole(text: string): StaffRole {
    const key = buildTextKey(text);
    if (/^(teacher|nastavni[kc]|profesor)/.test(key)) return 'teacher';
    if (/^admin(istrator(ka|ica)?)?$/.test(key)) return 'admin';
    throw new Refusal('import_role_unknown');
}

async function loadContactsByStaffId({
    transaction,
    schoolId,
}: ImportContext): Promise<Map<string, StoredContact>> {
    const contacts = await transaction.queryRows<StoredContact>(
        `select staff_id as "staffId", email, unlinked_email as "unlinkedEmail"
         from staff_contacts where school_id = $1`,
        [schoolId],
    );
    return new Map(contacts.map((contact) => [contact.staffId, contact]));
}

/** Retired records match only when no current one does. */
function listMatches(namesakes: Staff[], role: StaffRole): Staff[] {
    const matches = namesakes.filter((staff) => staff.role === role);
    const currentMatches = matches.filter(({ retired }) => !retired);
    return currentMatches.length > 0 ? currentMatches : matches;
}

/**
 * Staff are matched by name. One person can have both a teacher's and an admin's record. An empty
 * e-mail cell erases nothing, and the address of an unlinked login is not added again.
 */
export async function planStaffImport(
    context: ImportContext,
    rows: SourceRow[],
): Promise<ImportPlan> {
    const staffByName = await loadStaffByName(context);
    const contactsByStaffId = await loadContactsByStaffId(context);
    const checkDuplicate = createDuplicateCheck();
    const newStaff: Pick<Staff, 'id' | 'fullName' | 'role'>[] = [];
    const changedContacts: StaffContact[] = [];
    const outcomes: RowOutcome[] = [];

    for (const source of rows) {
        const fullName = readPersonName(source)?.fullName;
        const role = parseOptionalCell(source, 'role', parseRole) ?? 'teacher';
        const rowEmail = parseOptionalCell(source, 'email', parseEmail);
        if (!fullName || source.errors.length > 0) continue;

        const nameKey = buildNameKey(fullName);
        checkDuplicate(source, `${role} ${nameKey}`);
        const matches = listMatches(staffByName.get(nameKey) ?? [], role);
        if (rowEmail && matches.length > 1) {
            source.errors.push({ code: 'import_email_ambiguous', field: 'email' });
            continue;
        }

        const stored = matches.at(0);
        const staffId = stored?.id ?? randomUUID();
        const contact = contactsByStaffId.get(staffId);
        const storedEmail = contact?.email ?? null;
        const email = rowEmail && rowEmail !== contact?.unlinkedEmail ? rowEmail : storedEmail;
        if (!stored) newStaff.push({ id: staffId, fullName, role });
        if (email !== storedEmail) changedContacts.push({ staffId, email });
        outcomes.push({
            source,
            title: fullName,
            details: [localizeText(ROLE_LABELS[role], context.language), email],
            changes: stored ? listChanges({ email: [storedEmail, email] }) : null,
            warnings: stored?.retired ? [{ code: 'teacher_retired' }] : [],
        });
    }

    return {
        outcomes,
        async save() {
            await context.transaction.queryRows(
                `insert into staff (school_id, id, full_name, role)
                 select $1, item.* from json_to_recordset($2) item (id uuid, "fullName" text, role text)`,
                [context.schoolId, JSON.stringify(newStaff)],
            );
            await saveStaffContacts(context.transaction, changedContacts);
        },
    };
}

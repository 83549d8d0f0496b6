import { localizeText, Refusal, type LocalizedText, type StaffRole } from '@zvono/contract';
import { createDuplicateCheck, parseOptionalCell, type SourceRow } from '../reader/sourceRow';
import { buildNameKey, readPersonName } from '../values/names';
import { buildTextKey } from '../values/text';
import { loadStaffByName } from './lookups';
import type { ImportContext, ImportPlan, RowOutcome } from './plan';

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

/** Staff are matched by name. One person can have both a teacher's and an admin's record. */
export async function planStaffImport(
    context: ImportContext,
    rows: SourceRow[],
): Promise<ImportPlan> {
    const staffByName = await loadStaffByName(context);
    const checkDuplicate = createDuplicateCheck();
    const newStaff: { fullName: string; role: StaffRole }[] = [];
    const outcomes: RowOutcome[] = [];

    for (const source of rows) {
        const fullName = readPersonName(source)?.fullName;
        const role = parseOptionalCell(source, 'role', parseRole) ?? 'teacher';
        if (!fullName || source.errors.length > 0) continue;

        const nameKey = buildNameKey(fullName);
        checkDuplicate(source, `${role} ${nameKey}`);
        const matches = (staffByName.get(nameKey) ?? []).filter((staff) => staff.role === role);
        const isNew = matches.length === 0;
        const isRetired = !isNew && matches.every(({ retired }) => retired);
        if (isNew) newStaff.push({ fullName, role });
        outcomes.push({
            source,
            title: fullName,
            details: [localizeText(ROLE_LABELS[role], context.language)],
            changes: isNew ? null : [],
            warnings: isRetired ? [{ code: 'teacher_retired' }] : [],
        });
    }

    return {
        outcomes,
        save: () =>
            context.transaction.queryRows(
                `insert into staff (school_id, full_name, role)
                 select $1, "fullName", role from json_to_recordset($2) item ("fullName" text, role text)`,
                [context.schoolId, JSON.stringify(newStaff)],
            ),
    };
}

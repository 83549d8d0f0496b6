import {
    localizeText,
    type IsoDate,
    type Language,
    type LocalizedText,
    type Role,
} from '@zvono/contract';

/** What a slip or a mail says about an invite. */
export type InviteDetails = {
    role: Role;
    schoolName: string;
    /** The name on the Student or Staff record. */
    personName: string;
    className: string | null;
    guardianName: string | null;
    expiryDate: IsoDate;
};

/** $1 is an array of invite ids; the rows keep its order. */
export const SELECT_INVITE_DETAILS = `
    select i.role, school.name as "schoolName", coalesce(s.full_name, t.full_name) as "personName",
        c.name as "className", contact.full_name as "guardianName",
        (i.expires_at at time zone school.time_zone)::date as "expiryDate"
    from invite_codes i
    join schools school on school.id = i.school_id
    left join staff t on t.id = i.staff_id
    left join students s on s.id = i.student_id
    left join enrolments e on e.student_id = s.id and e.end_date is null
    left join classes c on c.id = e.class_id
    left join guardian_contacts contact on contact.id = i.contact_id
    where i.id = any($1) order by array_position($1, i.id)`;

const ROLE_LABELS: Record<Role, LocalizedText> = {
    parent: { en: 'Parent or guardian of', sr: 'Родитељ/старатељ ученика' },
    student: { en: 'Student', sr: 'Ученик' },
    teacher: { en: 'Teacher', sr: 'Наставник' },
    admin: { en: 'Administrator', sr: 'Администратор' },
};

/** Returns the label that precedes `personName`. */
export function getAddresseeLabel(role: Role, language: Language): string {
    return localizeText(ROLE_LABELS[role], language);
}

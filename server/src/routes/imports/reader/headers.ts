import {
    IMPORT_FIELD_LABELS,
    IMPORT_FIELDS,
    IMPORT_LIMITS,
    MAX_NAME_LENGTH,
    type ImportField,
    type ImportKind,
} from '@zvono/contract';
import { buildTextKey } from '../values/text';

export const MAX_HEADER_ROW_NUMBER = 30;

// Titles besides each field's label, the most specific first. Script, case, accents and
// punctuation are ignored when they are compared.
const TITLE_ALIASES: Record<ImportField, string> = {
    studentNo:
        'broj učenika, student no, student id, broj u matičnoj knjizi, matični broj učenika, matični broj, šifra učenika, br učenika, šifra, broj, number, id',
    surname: 'last name, family name, prezime učenika, prezime nastavnika',
    givenName: 'first name, forename, ime učenika, ime nastavnika, name',
    fullName:
        'name and surname, student name, teacher name, ime prezime, ime i prezime učenika, ime i prezime nastavnika, puno ime, student, učenik, teacher, nastavnik',
    surnameFirstName:
        'surname and name, prezime ime, prezime i ime učenika, prezime i ime nastavnika',
    birthDate: 'birth date, birthday, dob, born, datum rodenja, datum rođ, rođen, rođena',
    className: 'class name, odeljenje, odjel, razred i odjeljenje, razred odjeljenje, razred',
    programme: 'program, smer, odsjek, zanimanje, obrazovni profil',
    guardianName:
        'guardian name, guardian 1, guardian 1 name, parent, parent name, parent 1, roditelj staratelj, roditelj 1, ime i prezime roditelja, ime roditelja, staratelj, mother, majka, ime majke',
    guardianEmail:
        'guardian 1 email, guardian email 1, parent email, parent 1 email, email roditelja, email roditelja 1, e-pošta roditelja, mejl roditelja, email staratelja, mother email, email majke',
    secondGuardianName:
        'guardian 2, guardian 2 name, parent 2, second parent, roditelj 2, father, otac, ime oca',
    secondGuardianEmail:
        'guardian 2 email, guardian email 2, parent 2 email, email drugog roditelja, email roditelja 2, father email, email oca',
    role: 'position, funkcija, radno mjesto',
    email: 'email address, email adresa, imejl adresa, mejl, mail, e-pošta, elektronska pošta, teacher email, email nastavnika, work email, službeni email',
    subjectName: 'subject name, naziv predmeta, nastavni predmet',
    teacherName: 'teacher name, ime i prezime nastavnika, predmetni nastavnik, profesor',
    roster: 'student numbers, brojevi učenika',
    weekday: 'weekday, day of week, dan u sedmici, dan u nedjelji',
    lessonNo: 'lesson no, lesson number, period, redni broj časa, broj časa',
    room: 'classroom, kabinet, prostorija, sala',
    start: 'start time, početak časa, from, od',
    end: 'end time, kraj časa, završetak, to, do',
};

const EMAIL_TITLE_KEYS = ['email', 'imejl', 'mejl', 'mail', 'eposta', 'emailadresa'];
const EMAIL_FIELD_BY_NAME_FIELD: Partial<Record<ImportField, ImportField>> = {
    guardianName: 'guardianEmail',
    secondGuardianName: 'secondGuardianEmail',
};

const TITLE_KEYS = new Map(
    Object.entries(IMPORT_FIELD_LABELS).map(([field, { en, sr }]) => [
        field,
        [en, sr, ...TITLE_ALIASES[field as ImportField].split(',')].map(buildTextKey),
    ]),
);

/** Drops a hint in brackets, as in "Date of birth (dd.mm.yyyy)", and an English possessive. */
function buildTitleKey(title: string): string {
    return buildTextKey(title.slice(0, MAX_NAME_LENGTH).replace(/\([^)]*\)|['’]s\b/gi, ''));
}

/** The field of each column. Columns that share a title stay unmatched, for the user to choose. */
export function matchColumns(titles: string[], kind: ImportKind): (ImportField | null)[] {
    const keys = titles.slice(0, IMPORT_LIMITS.columnCount).map(buildTitleKey);
    const fields: (ImportField | null)[] = keys.map(() => null);
    for (const field of IMPORT_FIELDS[kind]) {
        const key = TITLE_KEYS.get(field)?.find((candidate) => keys.includes(candidate));
        if (key && keys.indexOf(key) === keys.lastIndexOf(key)) fields[keys.indexOf(key)] = field;
    }

    // A bare "E-mail" may be the student's own, so it counts only right after a guardian's name.
    for (const [index, field] of fields.entries()) {
        const emailField = field && EMAIL_FIELD_BY_NAME_FIELD[field];
        if (
            emailField &&
            !fields.includes(emailField) &&
            EMAIL_TITLE_KEYS.includes(keys[index + 1])
        ) {
            fields[index + 1] = emailField;
        }
    }
    return fields;
}

/** The first of the leading rows with the most recognised titles; `rowIndex` is -1 without any. */
export function findHeaderRow(
    rows: string[][],
    kind: ImportKind,
): { rowIndex: number; matchCount: number } {
    const matchCounts = rows
        .slice(0, MAX_HEADER_ROW_NUMBER)
        .map((row) => matchColumns(row, kind).filter(Boolean).length);
    const matchCount = Math.max(0, ...matchCounts);
    return { rowIndex: matchCount > 0 ? matchCounts.indexOf(matchCount) : -1, matchCount };
}

import { addDays } from '@zvono/contract';

const GIVEN_NAMES = 'Ana Luka Sara Marko Iva Pavle Mila Vuk Lena Đorđe Teodora'.split(' ');
const SURNAMES =
    'Babić Cvijić Čolić Ćosić Dukić Džakula Đurić Ilić Kovač Lukić Ljubić Savić Vuković'.split(' ');
const SUBJECT_NAMES = ['Matematika', 'Srpski jezik', 'Istorija', 'Fizika', 'Hemija', 'Biologija'];
const WEEKDAY_NAMES = ['Ponedjeljak', 'Utorak', 'Srijeda', 'Četvrtak', 'Petak'];
const CLASS_SIZE = 30;

function listIndexes(length: number) {
    return Array.from({ length }, (_item, index) => index);
}

function getClassName(classIndex: number) {
    return `${['I', 'II', 'III', 'IV'][classIndex % 4]}-${Math.floor(classIndex / 4) + 1}`;
}

function getPersonName(index: number) {
    return `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`;
}

/** A teacher has one subject in as many classes as there are lessons in a day, so nothing clashes. */
function getTeacherName(classIndex: number, subjectIndex: number) {
    return getPersonName(classIndex - (classIndex % SUBJECT_NAMES.length) + subjectIndex);
}

function listTimetableRows(classIndex: number) {
    return WEEKDAY_NAMES.flatMap((weekday) =>
        SUBJECT_NAMES.map((_name, lessonIndex) => [
            getClassName(classIndex),
            weekday,
            lessonIndex + 1,
            SUBJECT_NAMES[(classIndex + lessonIndex) % SUBJECT_NAMES.length],
            classIndex + 1,
            `${8 + lessonIndex}:00`,
            `${8 + lessonIndex}:45`,
        ]),
    );
}

function buildCsv(header: string, rows: (string | number)[][]) {
    return [header, ...rows.map((row) => row.join(';'))].join('\n');
}

/** The four CSV files of a school with classes of 30 and six lessons a day. */
export function buildSchoolFiles(studentCount: number) {
    const classIndexes = listIndexes(Math.ceil(studentCount / CLASS_SIZE));
    const subjectRows = classIndexes.flatMap((classIndex) =>
        SUBJECT_NAMES.map((name, subjectIndex) => [
            getClassName(classIndex),
            name,
            getTeacherName(classIndex, subjectIndex),
        ]),
    );
    const teacherNames = new Set(subjectRows.map(([, , teacherName]) => teacherName));
    const studentRows = listIndexes(studentCount).map((index) => [
        String(index + 1).padStart(5, '0'),
        getPersonName(index),
        addDays('2008-01-01', index % 1459),
        getClassName(Math.floor(index / CLASS_SIZE)),
        'Opšti smjer',
        getPersonName(index + SURNAMES.length),
        `guardian${index}@example.org`,
    ]);
    return {
        staff: buildCsv(
            'Ime i prezime',
            [...teacherNames].map((name) => [name]),
        ),
        students: buildCsv(
            'Broj;Ime i prezime;Datum rođenja;Odjeljenje;Smjer;Roditelj;E-mail',
            studentRows,
        ),
        subjects: buildCsv('Odjeljenje;Predmet;Nastavnik', subjectRows),
        timetable: buildCsv(
            'Odjeljenje;Dan;Čas;Predmet;Učionica;Početak;Kraj',
            classIndexes.flatMap(listTimetableRows),
        ),
    };
}

import type { SchoolType } from '@zvono/contract';

export type SubjectPlan = {
    name: string;
    teacherName: string;
    /** For a subject with its own roster: which half of the class takes it. */
    groupIndex?: 0 | 1;
};

export type ClassPlan = {
    name: string;
    level: number;
    classTeacherName: string;
    studentCount: number;
};

export type SchoolPlan = {
    name: string;
    type: SchoolType;
    programme: string;
    childName: string;
    previousClassName: string;
    classes: ClassPlan[];
    subjects: SubjectPlan[];
};

export const GRAMMAR_SCHOOL: SchoolPlan = {
    name: 'Gimnazija „Obala“',
    type: 'secondary',
    programme: 'Opšti smjer',
    childName: 'Ana Kovač',
    previousClassName: 'I-3',
    classes: [
        { name: 'II-3', level: 2, classTeacherName: 'Jelena Ilić', studentCount: 28 },
        { name: 'I-1', level: 1, classTeacherName: 'Marko Savić', studentCount: 24 },
        { name: 'IV-2', level: 4, classTeacherName: 'Sanja Babić', studentCount: 22 },
    ],
    subjects: [
        { name: 'Matematika', teacherName: 'Jelena Ilić' },
        { name: 'Srpski jezik i književnost', teacherName: 'Ljiljana Đukić' },
        { name: 'Engleski jezik', teacherName: 'Sanja Babić' },
        { name: 'Istorija', teacherName: 'Marko Savić' },
        { name: 'Geografija', teacherName: 'Nenad Ćosić' },
        { name: 'Fizika', teacherName: 'Zoran Vuković' },
        { name: 'Hemija', teacherName: 'Biljana Tešić' },
        { name: 'Biologija', teacherName: 'Dragana Šarić' },
        { name: 'Informatika', teacherName: 'Bojan Knežević' },
        { name: 'Latinski jezik', teacherName: 'Radmila Grbić' },
        { name: 'Fizičko vaspitanje', teacherName: 'Dejan Lukić' },
        { name: 'Njemački jezik', teacherName: 'Tanja Marić', groupIndex: 0 },
        { name: 'Francuski jezik', teacherName: 'Olivera Pejić', groupIndex: 1 },
    ],
};

export const MUSIC_SCHOOL: SchoolPlan = {
    name: 'Muzička škola „Lira“',
    type: 'art',
    programme: 'Muzički izvođač',
    childName: 'Luka Kovač',
    previousClassName: 'II-1',
    classes: [{ name: 'III-1', level: 3, classTeacherName: 'Miroslav Janjić', studentCount: 10 }],
    subjects: [
        { name: 'Solfeđo', teacherName: 'Miroslav Janjić' },
        { name: 'Harmonija', teacherName: 'Miroslav Janjić' },
        { name: 'Istorija muzike', teacherName: 'Snježana Popović' },
        { name: 'Srpski jezik i književnost', teacherName: 'Branka Stanić' },
        { name: 'Engleski jezik', teacherName: 'Igor Mandić' },
        { name: 'Klavir', teacherName: 'Vesna Radić', groupIndex: 0 },
        { name: 'Violina', teacherName: 'Aleksandar Gajić', groupIndex: 1 },
    ],
};

// The lengths are coprime, so consecutive indexes give distinct full names.
const GIVEN_NAMES =
    'Sara Marko Iva Pavle Teodora Nikola Anđela Stefan Jovana Đorđe Milana Vuk Tijana Ognjen Lana Nemanja Katarina Filip Dunja Miloš Una Lazar Sofija Andrej Nađa Uroš Maša Mihajlo Ksenija'.split(
        ' ',
    );
const SURNAMES =
    'Babić Čolić Ćosić Đurić Lukić Cvijić Dukić Džakula Ljubić Jovanović Petrović Marković Stojanović Vasić Tomić Milošević Zec Šobot Gavrić Pavlović Nikolić Erić Bogdanović Živković Radulović Trivić Simić Kecman Obradović Malešević Aleksić'.split(
        ' ',
    );

export function getStudentName(index: number): string {
    return `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`;
}

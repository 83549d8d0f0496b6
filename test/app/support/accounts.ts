import { randomBytes, randomUUID } from 'node:crypto';
import { addDays, getSchoolClock } from '@zvono/contract';

export const IDS = {
    school: randomUUID(),
    year: randomUUID(),
    class: randomUUID(),
    subject: randomUUID(),
    student: randomUUID(),
    staff: randomUUID(),
    profile: randomUUID(),
};

export const TODAY = getSchoolClock('Europe/Sarajevo', new Date()).date;

export function buildAccount(role) {
    const school = {
        schoolId: IDS.school,
        schoolName: 'Riverside Grammar School',
        schoolType: 'secondary',
        timeZone: 'Europe/Sarajevo',
    };
    const person = ['parent', 'student'].includes(role)
        ? {
              id: IDS.student,
              fullName: 'Ana Kovač',
              studentId: IDS.student,
              classId: IDS.class,
              className: 'II-3',
              yearId: IDS.year,
          }
        : { id: IDS.staff, fullName: 'Jelena Ilić', staffId: IDS.staff };
    return {
        id: IDS.profile,
        fullName: role === 'parent' ? 'Milica Kovač' : person.fullName,
        email: 'user@example.org',
        emailConfirmed: true,
        language: 'en',
        pushEnabled: { grades: true, absences: true, messages: true, tests: true, news: true },
        outboxKey: randomBytes(32).toString('base64'),
        memberships: role === 'unlinked' ? [] : [{ role, ...school, ...person }],
    };
}

/** The year, class, subject, teacher and student that the accounts above refer to. */
export function setSchoolRows(api) {
    const schoolId = IDS.school;
    const inClass = { schoolId, classId: IDS.class, className: 'II-3' };
    api.setRows('/school-years', [
        {
            id: IDS.year,
            schoolId,
            label: '2026/27',
            startDate: addDays(TODAY, -100),
            termSplit: addDays(TODAY, 50),
            endDate: addDays(TODAY, 200),
            isOpen: true,
        },
    ]);
    api.setRows('/staff', [
        {
            id: IDS.staff,
            schoolId,
            fullName: 'Jelena Ilić',
            role: 'teacher',
            profileId: IDS.profile,
            retired: false,
        },
    ]);
    api.setRows('/classes', [
        {
            id: IDS.class,
            schoolId,
            yearId: IDS.year,
            name: 'II-3',
            classTeacherId: IDS.staff,
            classTeacherName: 'Jelena Ilić',
        },
    ]);
    api.setRows('/subjects', [
        {
            id: IDS.subject,
            ...inClass,
            yearId: IDS.year,
            name: 'Mathematics',
            teacherId: IDS.staff,
            teacherName: 'Jelena Ilić',
            wholeClass: true,
        },
    ]);
    api.setRows('/students', [
        {
            id: IDS.student,
            ...inClass,
            fullName: 'Ana Kovač',
            surname: 'Kovač',
            birthDate: '2010-03-04',
            studentNo: '0142',
            programme: 'General programme',
            profileId: null,
        },
    ]);
}

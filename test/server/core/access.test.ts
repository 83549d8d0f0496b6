import { expect, test } from 'vitest';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { describeTableAccess, SCHOOL_MEMBERS } from '../../support/tableAccess';

const backend = await startTestServer();

const WRITTEN_BY_ADMIN = { insert: ['admin'], update: ['admin'], delete: ['admin'] };
const STUDENT_READERS = ['admin', 'classTeacher', 'teacher', 'parent', 'student'];
const CLASS_READERS = [...STUDENT_READERS, 'otherParent'];

describeTableAccess(backend, 'schools', {
    createRow: (school) => ({ id: school.schoolId }),
    select: SCHOOL_MEMBERS,
});
describeTableAccess(backend, 'sessions', {
    createRow: (school) => ({ profile_id: school.parent.profileId }),
});
describeTableAccess(backend, 'profiles', {
    createRow: (school) => ({ id: school.parent.profileId }),
    select: STUDENT_READERS,
    update: ['parent'],
});
describeTableAccess(backend, 'staff', {
    createRow: (school) => ({ id: school.teacher.staffId }),
    select: SCHOOL_MEMBERS,
    ...WRITTEN_BY_ADMIN,
});
describeTableAccess(backend, 'school_years', {
    createRow: (school) => ({ id: school.yearId }),
    select: SCHOOL_MEMBERS,
    ...WRITTEN_BY_ADMIN,
});
describeTableAccess(backend, 'classes', {
    createRow: (school) => ({ id: school.classId }),
    select: CLASS_READERS,
    ...WRITTEN_BY_ADMIN,
});
describeTableAccess(backend, 'subjects', {
    createRow: (school) => ({ id: school.subjectId }),
    select: CLASS_READERS,
    ...WRITTEN_BY_ADMIN,
});
describeTableAccess(backend, 'students', {
    createRow: (school) => ({ id: school.studentId }),
    select: [...STUDENT_READERS, 'formerTeacher'],
    ...WRITTEN_BY_ADMIN,
});
describeTableAccess(backend, 'enrolments', {
    createRow: (school) => ({ student_id: school.studentId, class_id: school.classId }),
    select: STUDENT_READERS,
    ...WRITTEN_BY_ADMIN,
});
describeTableAccess(backend, 'guardianships', {
    createRow: (school) => ({ student_id: school.studentId }),
    select: STUDENT_READERS,
    delete: ['admin'],
});
describeTableAccess(backend, 'subject_students', {
    async createRow({ subjectId, studentId }) {
        await backend.database.queryRows(
            'insert into subject_students (subject_id, student_id) values ($1, $2)',
            [subjectId, studentId],
        );
        return { subject_id: subjectId, student_id: studentId };
    },
    select: STUDENT_READERS,
    insert: ['admin'],
    delete: ['admin'],
});

test('a retired teacher reads no students', async () => {
    const { teacher } = await createSchool(backend);
    await backend.database.queryRows('update staff set retired_at = now() where id = $1', [
        teacher.staffId,
    ]);
    expect((await teacher.get('/students')).body.items).toEqual([]);
});

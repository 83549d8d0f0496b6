import { expect, test } from 'vitest';
import { addGuardianship, createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import {
    buildSlotInput,
    createGroupSubject,
    createSlot,
    fetchLessons,
} from '../../support/timetable';

const backend = await startTestServer();
const unchangedSchool = await createSchool(backend);

test('a slot is created in a school without a bell schedule', async () => {
    const school = await createSchool(backend);
    const input = buildSlotInput(school);
    expect(await school.admin.post('/timetable-slots', input)).toMatchObject({
        status: 201,
        body: input,
    });
});

test('slots are listed by lesson number', async () => {
    const school = await createSchool(backend);
    await createSlot(school, { lessonNo: 2, start: '08:50', end: '09:35' });
    await createSlot(school);
    const { body } = await school.student.get(`/timetable-slots?studentId=${school.studentId}`);
    expect(body.items.map((slot) => slot.lessonNo)).toEqual([1, 2]);
});

test.each([
    [{ lessonNo: 0 }, 'lesson_no_out_of_range'],
    [{ lessonNo: 10 }, 'lesson_no_out_of_range'],
    [{ lessonNo: 1.5 }, 'lesson_no_out_of_range'],
    [{ weekday: 7 }, 'weekday_out_of_range'],
    [{ end: '07:59' }, 'end_before_start'],
    [{ end: '08:00' }, 'end_before_start'],
    [{ start: '25:00' }, 'invalid_time'],
    [{ end: null }, 'required'],
    [{ start: null, end: null }, 'bell_period_missing'],
    [{ room: 'x'.repeat(61) }, 'text_too_long'],
])('a slot with %j is refused with %s', async (overrides, code) => {
    const response = await unchangedSchool.admin.post(
        '/timetable-slots',
        buildSlotInput(unchangedSchool, overrides),
    );
    expect(response).toMatchObject({ status: 422, body: { code } });
});

test.each([{ end: '07:00' }, { start: null }])(
    'the patch %j is checked against the saved times',
    async (patch) => {
        const school = await createSchool(backend);
        const slot = await createSlot(school);
        const response = await school.admin.patch(`/timetable-slots/${slot.id}`, patch);
        expect(response.body.code).toBe('slot_times_invalid');
    },
);

test('a patch keeps the fields that it omits', async () => {
    const school = await createSchool(backend);
    const slot = await createSlot(school);
    const response = await school.admin.patch(`/timetable-slots/${slot.id}`, { room: '7' });
    expect(response.body).toEqual({ ...slot, room: '7' });
});

test('a subject of another class is refused', async () => {
    const input = buildSlotInput(unchangedSchool, { classId: unchangedSchool.otherClassId });
    expect((await unchangedSchool.admin.post('/timetable-slots', input)).status).toBe(404);
});

async function createPreviousYearSlot(school) {
    const classId = school.previousClassId;
    const subjectId = await backend.database.insertRow('subjects', { classId, name: 'Latin' });
    return backend.database.insertRow('timetable_slots', {
        classId,
        subjectId,
        weekday: 1,
        lessonNo: 1,
    });
}

test('a slot of a finished year cannot be edited', async () => {
    const school = await createSchool(backend);
    const slotId = await createPreviousYearSlot(school);
    expect((await school.admin.patch(`/timetable-slots/${slotId}`, { room: '7' })).body.code).toBe(
        'year_closed',
    );
});

test('a slot of a finished year cannot be deleted', async () => {
    const school = await createSchool(backend);
    const slotId = await createPreviousYearSlot(school);
    expect((await school.admin.delete(`/timetable-slots/${slotId}`)).body.code).toBe('year_closed');
});

test('of concurrent whole-class slots for one lesson, one is saved', async () => {
    const school = await createSchool(backend);
    const subjectIds = await Promise.all(
        ['Art', 'Biology', 'History', 'Latin', 'Physics'].map((name) =>
            backend.database.insertRow('subjects', { classId: school.classId, name }),
        ),
    );
    const responses = await Promise.all(
        subjectIds.map((subjectId) =>
            school.admin.post('/timetable-slots', buildSlotInput(school, { subjectId })),
        ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422, 422, 422, 422]);
});

test('groups with a student in common cannot share a lesson', async () => {
    const school = await createSchool(backend);
    await createSlot(school, {
        subjectId: await createGroupSubject(backend, school, 'German', [school.studentId]),
    });
    const subjectId = await createGroupSubject(backend, school, 'French', [school.studentId]);
    const response = await school.admin.post(
        '/timetable-slots',
        buildSlotInput(school, { subjectId }),
    );
    expect(response.body).toMatchObject({
        code: 'slot_lesson_taken',
        params: { subjectName: 'German' },
    });
});

test('of German and French in lesson 3, a German pupil sees German only', async () => {
    const school = await createSchool(backend);
    await createSlot(school, {
        lessonNo: 3,
        subjectId: await createGroupSubject(backend, school, 'German', [school.studentId]),
    });
    await createSlot(school, {
        lessonNo: 3,
        subjectId: await createGroupSubject(backend, school, 'French', [school.classmateId]),
    });
    expect(await fetchLessons(school.student, `studentId=${school.studentId}`)).toMatchObject([
        { subjectName: 'German' },
    ]);
});

test('an individual lesson needs a pupil of the subject', async () => {
    const school = await createSchool(backend);
    const subjectId = await createGroupSubject(backend, school, 'Piano', [school.studentId]);
    const input = buildSlotInput(school, { subjectId, studentId: school.classmateId });
    expect((await school.admin.post('/timetable-slots', input)).body.code).toBe(
        'student_not_on_roster',
    );
});

/** Both students take piano, and the only slot is the individual lesson of `studentId`. */
async function createSchoolWithPianoLesson() {
    const school = await createSchool(backend);
    const { studentId, classmateId, teacher } = school;
    const subjectId = await createGroupSubject(
        backend,
        school,
        'Piano',
        [studentId, classmateId],
        teacher.staffId,
    );
    await createSlot(school, { subjectId, studentId, start: '17:10', end: '17:55' });
    return school;
}

test('an individual lesson is in its pupil’s timetable', async () => {
    const { parent, studentId } = await createSchoolWithPianoLesson();
    expect(await fetchLessons(parent, `studentId=${studentId}`)).toMatchObject([
        { subjectName: 'Piano', start: '17:10' },
    ]);
});

test('another pupil’s family cannot list an individual lesson', async () => {
    const { otherParent } = await createSchoolWithPianoLesson();
    expect((await otherParent.get('/timetable-slots')).body.items).toEqual([]);
});

test('a teacher’s own child does not get another pupil’s individual lesson', async () => {
    const { teacher, classmateId } = await createSchoolWithPianoLesson();
    await addGuardianship(backend, teacher, classmateId);
    expect(await fetchLessons(teacher, `studentId=${classmateId}`)).toEqual([]);
});

test('a teacher’s timetable names the pupil of an individual lesson', async () => {
    const { teacher } = await createSchoolWithPianoLesson();
    expect(await fetchLessons(teacher, `teacherId=${teacher.staffId}`)).toMatchObject([
        { studentName: 'Ana Kovač' },
    ]);
});

test('an individual lesson leaves the teacher’s timetable when its pupil leaves the roster', async () => {
    const { teacher, studentId } = await createSchoolWithPianoLesson();
    await backend.database.queryRows('delete from subject_students where student_id = $1', [
        studentId,
    ]);
    expect(await fetchLessons(teacher, `teacherId=${teacher.staffId}`)).toEqual([]);
});

import { expect, test } from 'vitest';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();

async function fetchIcsLines(user, filter) {
    const { body } = await user.get(`/calendar.ics?${filter}`);
    return body.toString().replaceAll('\r\n ', '').split('\r\n');
}

test('a timed event is exported in UTC', async () => {
    const { admin, parent, studentId } = await createSchool(backend);
    await admin.post('/calendar-events', { title: 'Concert', start: '2099-06-01T19:00:00+02:00' });
    expect(await fetchIcsLines(parent, `studentId=${studentId}`)).toContain(
        'DTSTART:20990601T170000Z',
    );
});

test('an all-day event is exported on the school’s date', async () => {
    const { admin, schoolId } = await createSchool(backend);
    await admin.post('/calendar-events', {
        title: 'Fair',
        start: '2099-06-01T00:00:00+02:00',
        allDay: true,
    });
    expect(await fetchIcsLines(admin, `schoolId=${schoolId}`)).toContain(
        'DTSTART;VALUE=DATE:20990601',
    );
});

test('a holiday ends on the day after its last', async () => {
    const { admin, teacher, schoolId } = await createSchool(backend);
    await admin.post('/day-exceptions', {
        name: 'Break',
        startDate: '2099-01-05',
        endDate: '2099-01-09',
    });
    expect(await fetchIcsLines(teacher, `schoolId=${schoolId}`)).toContain(
        'DTEND;VALUE=DATE:20990110',
    );
});

test('an announced test is exported with its subject, kind and class', async () => {
    const { parent, studentId, subjectId, today } = await createSchool(backend);
    await backend.database.insertRow('test_announcements', {
        subjectId,
        date: today,
        kind: 'exam',
        topic: 'Powers',
    });
    expect(await fetchIcsLines(parent, `studentId=${studentId}`)).toContain(
        'SUMMARY:Mathematics · Exam (II-3)',
    );
});

test('a line break in a title stays within its property', async () => {
    const { parent, studentId } = await createSchool(backend);
    await parent.post('/calendar-events', {
        title: 'One;\r\nLOCATION:two',
        start: '2099-06-01T10:00:00Z',
    });
    expect(await fetchIcsLines(parent, `studentId=${studentId}`)).toContain(
        'SUMMARY:One\\;\\nLOCATION:two',
    );
});

test('a student’s reminder is in their own export only', async () => {
    const { admin, parent, student, studentId } = await createSchool(backend);
    await student.post('/calendar-events', { title: 'Private', start: '2099-06-01T10:00:00Z' });
    expect(await fetchIcsLines(student, `studentId=${studentId}`)).toContain('SUMMARY:Private');
    expect(await fetchIcsLines(parent, `studentId=${studentId}`)).not.toContain('SUMMARY:Private');
    expect(await fetchIcsLines(admin, `studentId=${studentId}`)).not.toContain('SUMMARY:Private');
});

test('another family cannot export a student’s calendar', async () => {
    const { otherParent, studentId } = await createSchool(backend);
    expect((await otherParent.get(`/calendar.ics?studentId=${studentId}`)).status).toBe(404);
});

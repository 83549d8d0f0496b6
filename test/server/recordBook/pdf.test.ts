import { formatDate } from '@zvono/contract';
import PDFDocument from 'pdfkit';
import { describe, expect, test, vi } from 'vitest';
import { TEST_ENVIRONMENT } from '../../support/environment';
import { createGradedSubject } from '../../support/recordBook';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { SCHOOL_MEMBERS } from '../../support/tableAccess';

const backend = await startTestServer();
const school = await createSchool(backend);
const studentPath = `/record-book/pdf?studentId=${school.studentId}`;
const classPath = `/record-books/pdf?classId=${school.classId}`;

// The file stores glyph ids, so the text is recorded as pdfkit receives it.
const textSpy = vi.spyOn(PDFDocument.prototype, 'text');

async function downloadPdf(user, path, language = 'en') {
    textSpy.mockClear();
    const { body, headers } = await user.get(path, { 'Accept-Language': language });
    expect(headers.get('Content-Type')).toBe('application/pdf');
    return {
        texts: textSpy.mock.calls.map(([text]) => text),
        pageCount: body.toString('latin1').match(/\/Type \/Page\b/g).length,
    };
}

describe.each(['/record-book', '/record-book/pdf'])('access to %s', (path) => {
    const readers = ['admin', 'classTeacher', 'parent', 'student'];
    const cases = [...SCHOOL_MEMBERS, 'foreignAdmin'].map((actor) => [
        actor,
        readers.includes(actor) ? 200 : 404,
    ]);
    test.each(cases)('the %s gets %i', async (actor, expectedStatus) => {
        const { status } = await school[actor].get(`${path}?studentId=${school.studentId}`);
        expect(status).toBe(expectedStatus);
    });
});

test.each(['teacher', 'otherTeacher', 'formerTeacher', 'foreignAdmin'])(
    'the %s cannot print the class',
    async (actor) => {
        expect((await school[actor].get(classPath)).status).toBe(404);
    },
);

test('a parent who asks for the class gets only their own child', async () => {
    const { texts } = await downloadPdf(school.parent, classPath);
    expect(texts).toContain('Ana Kovač');
    expect(texts).not.toContain('Luka Babić');
});

test('the class’s PDF has a page per student', async () => {
    expect((await downloadPdf(school.classTeacher, classPath)).pageCount).toBe(2);
});

test('the letterhead has the ministry, the school, the date and the informative mark', async () => {
    const { texts } = await downloadPdf(school.parent, studentPath);
    expect(texts.slice(0, 4)).toEqual([
        TEST_ENVIRONMENT.MINISTRY_NAME.toUpperCase(),
        'FOR INFORMATION ONLY',
        'Riverside Grammar School',
        formatDate(school.today, 'en', 'long'),
    ]);
});

test.each([
    ['sr-Cyrl', 'ИЗВОД ИЗ ЂАЧКЕ КЊИЖИЦЕ'],
    ['sr-Latn', 'IZVOD IZ ĐAČKE KNJIŽICE'],
])('the title in %s is "%s"', async (language, expectedTitle) => {
    expect((await downloadPdf(school.parent, studentPath, language)).texts).toContain(
        expectedTitle,
    );
});

test('averages of 4.75 and 4.20 print an overall average of 4.48', async () => {
    await createGradedSubject(backend, school, 'History', [5, 5, 5, 4]);
    await createGradedSubject(backend, school, 'Art', [5, 4, 4, 4, 4]);
    expect((await downloadPdf(school.parent, studentPath)).texts).toContain('4.48');
});

test('a year that the reader may not see is named as omitted and gets no page', async () => {
    const { texts, pageCount } = await downloadPdf(school.classTeacher, studentPath);
    expect(texts).toContain('School years not included in this extract: 2025/26');
    expect(pageCount).toBe(1);
});

test.each([
    [16, 1],
    [45, 2],
])('a year with %i subjects takes %i pages', async (subjectCount, expectedPageCount) => {
    const { classId, classmateId, admin } = await createSchool(backend);
    await backend.database.queryRows(
        "insert into subjects (class_id, name) select $1, 'Subject ' || generate_series(2, $2)",
        [classId, subjectCount],
    );
    const { pageCount } = await downloadPdf(admin, `/record-book/pdf?studentId=${classmateId}`);
    expect(pageCount).toBe(expectedPageCount);
});

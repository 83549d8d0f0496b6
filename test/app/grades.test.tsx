import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '@zvono/contract';
import { Dimensions, TextInput } from 'react-native';
import { Circle } from 'react-native-svg';
import { IDS, TODAY } from './support/accounts';
import { pressControl, waitForRequest } from './support/actions';
import { buildGradeBook, buildStudentGrades } from './support/defaults/grades';
import { createFakeBackend, navigateTo, renderApp } from './support/renderApp';

const CREATED_AT = `${TODAY}T08:00:00.123456+00:00`;
const SUBJECT_PARAMS = { subjectId: IDS.subject };

/** Renders the app for `role`, with `values` as Ana's grades in Mathematics. */
async function renderWithGrades(role, values) {
    const grades = values.map((value, index) => ({
        id: `grade-${index}`,
        studentId: IDS.student,
        subjectId: IDS.subject,
        value,
        kind: 'oral',
        date: TODAY,
        note: '',
        createdBy: IDS.staff,
        createdAt: CREATED_AT,
    }));
    const backend = createFakeBackend();
    backend.api.setHandler('GET /student-grades', () => buildStudentGrades({ grades }));
    backend.api.setHandler('GET /grade-book', () => buildGradeBook({ grades }));
    await renderApp(backend, role);
    return backend.api;
}

test("Home's average leads to the subjects", async () => {
    await renderWithGrades('parent', [5, 4, 4]);

    await pressControl('button', 'Average: 4.33');

    expect(await screen.findByText('3 grades')).toBeOnTheScreen();
});

test.each([1, 40])('the chart of %i grades has a point for each', async (gradeCount) => {
    await renderWithGrades('student', Array(gradeCount).fill(1));
    await navigateTo('SubjectGrades', SUBJECT_PARAMS);

    fireEvent(await screen.findByLabelText(/^Chart of/), 'layout', {
        nativeEvent: { layout: { width: 320 } },
    });

    await waitFor(() => expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(gradeCount));
});

test('opening a subject records its grades as seen', async () => {
    const api = await renderWithGrades('parent', [5]);

    await navigateTo('SubjectGrades', SUBJECT_PARAMS);

    await waitForRequest(api, {
        path: '/grade-views',
        body: { ...SUBJECT_PARAMS, studentId: IDS.student, seenUntil: CREATED_AT },
    });
});

test('a tried grade gives a trial average', async () => {
    await renderWithGrades('student', [5, 4, 4]);
    await navigateTo('SubjectGrades', SUBJECT_PARAMS);

    await pressControl('button', /One more 5 makes it 4.50/);
    await pressControl('button', '2');

    expect(await screen.findByText('3.75')).toBeOnTheScreen();
});

test('a refused save shows the reason and keeps the picked grade', async () => {
    const api = await renderWithGrades('teacher', []);
    api.setHandler('POST /grades/batch', () => {
        throw new Refusal('student_not_on_roster');
    });
    await navigateTo('ClassBook');
    await pressControl('button', /Whole class/);

    await pressControl('radio', '4');
    await pressControl('button', 'Save 1 grade');

    expect(await screen.findByText('This student does not take this subject.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '4' })).toBeChecked();
});

describe('on a tablet', () => {
    const phoneWindow = Dimensions.get('window');

    beforeAll(() => Dimensions.set({ window: { ...phoneWindow, width: 1200 } }));
    afterAll(() => Dimensions.set({ window: phoneWindow }));

    test('focusing a grade box selects its text', async () => {
        // Jest's mock of TextInput lacks this method.
        TextInput.prototype.setSelection = jest.fn();
        await renderWithGrades('teacher', []);
        await navigateTo('SubjectBook', SUBJECT_PARAMS);
        const [gradeBox] = await screen.findAllByLabelText('New grade for Ana Kovač');
        fireEvent.changeText(gradeBox, '4');

        fireEvent(await screen.findByDisplayValue('4'), 'focus');

        expect(TextInput.prototype.setSelection).toHaveBeenCalledWith(0, 1);
    });
});

test('the suggested final grades are saved together', async () => {
    const api = await renderWithGrades('teacher', [5, 4]);
    api.setHandler('PUT /final-grades', () => null);
    await navigateTo('FinalGrades', SUBJECT_PARAMS);

    await pressControl('button', 'Use suggestions');
    await pressControl('button', 'Save 1 final grade');

    await waitForRequest(api, {
        body: {
            ...SUBJECT_PARAMS,
            period: 'term1',
            entries: [{ studentId: IDS.student, value: 5 }],
        },
    });
});

test('the class overview counts the failing students', async () => {
    const api = await renderWithGrades('teacher', []);
    api.setHandler('GET /class-grades', () => ({
        className: 'II-3',
        subjects: [{ key: 'art', name: 'Art' }],
        students: [
            { ...buildGradeBook().students[0], gradeValues: { art: [1, 1, 2] }, finalValues: {} },
        ],
    }));

    await navigateTo('ClassOverview');

    expect(await screen.findByText('1 student failing')).toBeOnTheScreen();
});

test('a refused export shows the reason', async () => {
    const api = await renderWithGrades('admin', []);
    api.setHandler('GET /exports/grades', () => {
        throw new Refusal('export_too_large', { params: { max: 10 } });
    });
    await navigateTo('Exports');

    await pressControl('button', 'Download: Grades');

    expect(await screen.findByText(/Export one class at a time/)).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, formatDate, getWeekStart, Refusal } from '@zvono/contract';
import { IDS, TODAY } from './support/accounts';
import { pressControl } from './support/actions';
import { createFakeBackend, navigateTo, renderApp, TAB_ROLE } from './support/renderApp';
import { NEWS_ITEM } from './support/rows';

const SUBJECT = { classId: IDS.class, subjectId: IDS.subject, subjectName: 'Mathematics' };
const ENTRY = {
    studentId: IDS.student,
    date: TODAY,
    term: 1,
    issuedBy: IDS.staff,
    issuerName: 'Jelena Ilić',
};

async function renderScreen(role, screenName, params?) {
    const backend = createFakeBackend();
    const { api } = backend;
    api.setRows('/test-announcements', [
        { ...SUBJECT, id: 'past', date: addDays(TODAY, -9), kind: 'exam', topic: 'Sets' },
        { ...SUBJECT, id: 'upcoming', date: addDays(TODAY, 2), kind: 'written', topic: 'Roots' },
    ]);
    api.setRows('/conduct-entries', [
        { ...ENTRY, id: 'grade', kind: 'behaviourGrade', value: 'vrlo dobro', reason: '' },
        { ...ENTRY, id: 'note', kind: 'commendation', value: 'Award', reason: 'First place' },
    ]);
    api.setRows('/reading-items', [
        { ...SUBJECT, id: 'book', title: 'Flatland', author: '', mandatory: true, read: false },
    ]);
    api.setRows('/news', [{ ...NEWS_ITEM }]);
    await renderApp(backend, role);
    await navigateTo(screenName, params);
    return api;
}

function listPostedBodies(api, path) {
    return api.requests
        .filter((request) => request.method === 'POST' && request.path === path)
        .map(({ body }) => body);
}

test('Tests lists a held exam under Past', async () => {
    await renderScreen('parent', 'Tests');
    await pressControl(TAB_ROLE, 'Past');
    expect(await screen.findByText('Exam')).toBeOnTheScreen();
});

test('a refused test is saved for the offered date', async () => {
    const monday = addDays(getWeekStart(TODAY), 14);
    const nextDate = addDays(monday, 1);
    const api = await renderScreen('teacher', 'SubjectBook', {
        subjectId: IDS.subject,
        tab: 'tests',
    });
    api.setHandler('POST /test-announcements', ({ body }) => {
        if (body.date === monday) throw new Refusal('test_day_limit', { params: { nextDate } });
        return body;
    });
    await screen.findByText('Roots');
    await pressControl('button', 'Announce a test');
    fireEvent.changeText(await screen.findByLabelText('Topic'), 'Powers');
    await pressControl('radio', formatDate(monday, 'en', 'longWithWeekday'));
    await pressControl('button', 'Save');

    await pressControl('button', /^Save for/);

    await screen.findByText('Test announced');
    expect(listPostedBodies(api, '/test-announcements').at(-1)).toMatchObject({
        topic: 'Powers',
        date: nextDate,
    });
});

test('Conduct shows the reason of a commendation', async () => {
    await renderScreen('parent', 'Conduct');
    expect(await screen.findByText('First place')).toBeOnTheScreen();
});

test("ClassConduct opens a student's behaviour grade for correction", async () => {
    await renderScreen('teacher', 'ClassConduct', { classId: IDS.class });
    await pressControl(TAB_ROLE, 'Behaviour');
    await pressControl('button', 'Kovač Ana');
    expect(await screen.findByRole('radio', { name: 'Very good' })).toBeChecked();
});

test('ReadingList shows a tick while it is being saved', async () => {
    const api = await renderScreen('student', 'ReadingList');
    api.setHandler('POST /reading-marks', () => new Promise(() => {}));

    await pressControl('checkbox', 'Flatland');

    await waitFor(() => expect(screen.getByRole('checkbox', { name: 'Flatland' })).toBeChecked());
});

test('ReadingList gives a parent nothing to tick', async () => {
    await renderScreen('parent', 'ReadingList');
    await screen.findByText('Flatland');
    expect(screen.queryByRole('checkbox')).toBeNull();
});

test('SubjectReading lists the students who have not read a title', async () => {
    await renderScreen('teacher', 'SubjectReading', { subjectId: IDS.subject });
    await pressControl('button', '0 of 1 read');
    expect(await screen.findByText('Not read yet · 1')).toBeOnTheScreen();
});

test('opening a news item marks it as read once', async () => {
    const api = await renderScreen('parent', 'News');
    await pressControl('button', 'Gordana Simić');
    await waitFor(() =>
        expect(listPostedBodies(api, '/news-reads')).toEqual([{ newsIds: ['news'] }]),
    );
});

test('the news form previews the typed title', async () => {
    await renderScreen('admin', 'News');
    await pressControl('button', 'Write news');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'School trip');
    expect(await screen.findByText('School trip')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, formatDate, getWeekStart, Refusal } from '@zvono/contract';
import { IDS, TODAY } from '../support/accounts';
import { listPostedBodies, pressControl } from '../support/actions';
import { createScreenRenderer, TAB_ROLE } from '../support/renderApp';

const SUBJECT = { classId: IDS.class, subjectId: IDS.subject, subjectName: 'Mathematics' };

const renderScreen = createScreenRenderer((api) => {
    api.setRows('/test-announcements', [
        { ...SUBJECT, id: 'past', date: addDays(TODAY, -9), kind: 'exam', topic: 'Sets' },
        { ...SUBJECT, id: 'upcoming', date: addDays(TODAY, 2), kind: 'written', topic: 'Roots' },
    ]);
});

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

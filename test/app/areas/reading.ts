import { screen, waitFor } from '@testing-library/react-native';
import { IDS } from '../support/accounts';
import { pressControl } from '../support/actions';
import { createScreenRenderer } from '../support/renderApp';

const SUBJECT = { classId: IDS.class, subjectId: IDS.subject, subjectName: 'Mathematics' };

const renderScreen = createScreenRenderer((api) => {
    api.setRows('/reading-items', [
        { ...SUBJECT, id: 'book', title: 'Flatland', author: '', mandatory: true, read: false },
    ]);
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

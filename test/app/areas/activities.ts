import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { IDS } from '../support/accounts';
import { pressText } from '../support/actions';
import { createScreenRenderer } from '../support/renderApp';
import { ACTIVITY, setActivityRows } from '../support/rows';

const renderScreen = createScreenRenderer(setActivityRows);

test('a family opens an activity and reads the leader’s note', async () => {
    await renderScreen('parent', 'Activities');
    await pressText('Tue 14:00–15:30 · Hall');
    expect(await screen.findByText('Wear white.')).toBeOnTheScreen();
});

test('a leader’s edit keeps the meeting times', async () => {
    const api = await renderScreen('teacher', 'ManageActivities');
    await pressText('Choir');
    fireEvent.press(await screen.findByLabelText('Edit activity'));
    fireEvent.changeText(await screen.findByDisplayValue('Choir'), 'Chamber choir');
    await pressText('Save');

    await waitFor(() =>
        expect(
            api.requests.find(({ path }) => path === `/activities/${ACTIVITY.id}`)?.body,
        ).toMatchObject({ name: 'Chamber choir', meetings: ACTIVITY.meetings }),
    );
});

test('a teacher opens the membership of a student of their class', async () => {
    await renderScreen('teacher', 'ClassActivities', { classId: IDS.class });
    await pressText('Ana Kovač');
    expect(await screen.findByText('Finish membership')).toBeOnTheScreen();
});

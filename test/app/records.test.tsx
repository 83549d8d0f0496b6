import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';
import { openFile } from '@/src/services/deviceFiles';
import { IDS } from './support/accounts';
import { buildRecordBook } from './support/defaults/recordBook';
import { createFakeBackend, navigateTo, renderApp } from './support/renderApp';
import { ACTIVITY, setActivityRows } from './support/rows';

jest.mock('expo-web-browser', () => ({
    openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));
jest.mock('@/src/services/deviceFiles', () => ({
    ...jest.requireActual('@/src/services/deviceFiles'),
    openFile: jest.fn(),
}));

const LINK = {
    id: randomUUID(),
    title: 'Catalogue',
    url: 'https://www.example.org/books',
    description: 'Find a book.',
    category: 'library',
    audience: 'everyone',
    pinned: false,
    favourite: false,
};

async function renderScreen(role, screenName, params?) {
    const backend = createFakeBackend();
    const { api } = backend;
    api.setRows('/links', [
        LINK,
        { ...LINK, id: randomUUID(), title: 'Staff forms', audience: 'staff' },
    ]);
    setActivityRows(api);
    const subjects = [
        {
            name: 'History',
            term1Values: [5, 4],
            term2Values: [4],
            term1FinalValue: 5,
            finalValue: 4,
        },
    ];
    api.setHandler('GET /record-book', () => buildRecordBook({ subjects }));
    api.setRows('/record-books', [buildRecordBook()]);
    await renderApp(backend, role);
    await navigateTo(screenName, params);
    return api;
}

async function pressText(text) {
    fireEvent.press(await screen.findByText(text));
}

describe('links', () => {
    test('acceptance check 12: a tapped link opens in the in-app browser', async () => {
        await renderScreen('parent', 'Links');
        await pressText('Catalogue');
        expect(openBrowserAsync).toHaveBeenCalledWith(LINK.url, expect.any(Object));
    });

    test('a phone without a browser shows an error message', async () => {
        openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity found'));
        await renderScreen('parent', 'Links');
        await pressText('Catalogue');
        expect(await screen.findByText(/No browser could open this page/)).toBeOnTheScreen();
    });

    test('a link for another role of the same login is hidden', async () => {
        await renderScreen('parent', 'Links');
        await screen.findByText('Catalogue');
        expect(screen.queryByText('Staff forms')).toBeNull();
    });

    test('sharing passes the address in the field that the platform reads', async () => {
        const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
        await renderScreen('student', 'Links');
        fireEvent.press(await screen.findByLabelText('Copy or share: Catalogue'));
        await pressText('Share');

        const field = Platform.OS === 'android' ? 'message' : 'url';
        expect(share).toHaveBeenCalledWith({ title: LINK.title, [field]: LINK.url });
    });

    test('an admin opens a link for editing', async () => {
        await renderScreen('admin', 'ManageLinks');
        await pressText('Staff forms');
        expect(await screen.findByDisplayValue(LINK.url)).toBeOnTheScreen();
    });
});

describe('activities', () => {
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
});

describe('the record book', () => {
    test('a year page shows the final grades', async () => {
        await renderScreen('student', 'RecordBook');
        await pressText('Very good');
        expect(await screen.findByLabelText('Year: 4')).toBeOnTheScreen();
    });

    test('the downloaded PDF is opened under the student’s name', async () => {
        const content = new ArrayBuffer(8);
        const api = await renderScreen('teacher', 'ClassRecordBooks');
        api.setHandler('GET /record-book/pdf', () => content);
        await pressText('Kovač Ana');
        await pressText('Save as PDF');

        await waitFor(() =>
            expect(openFile).toHaveBeenCalledWith(content, 'Record book - Ana Kovač.pdf'),
        );
    });
});

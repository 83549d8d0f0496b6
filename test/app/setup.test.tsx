import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { setAccount } from '@/src/state/session';
import { buildAccount, IDS } from './support/accounts';
import { pressButton } from './support/actions';
import { createFakeBackend, navigateTo, renderApp } from './support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PREVIEW = {
    sheetNames: [''],
    sheetIndex: 0,
    columns: [{ letter: 'A', title: 'Name', sample: 'Vera Lukić', field: 'fullName' }],
    errors: [],
    warnings: [],
    newClassNames: [],
    counts: { new: 1, changed: 0, unchanged: 0, invalid: 0 },
    rows: [
        {
            rowNumber: 2,
            status: 'new',
            title: 'Vera Lukić',
            details: [],
            changes: [],
            errors: [],
            warnings: [],
        },
    ],
};

async function openAdminScreen(name, params?) {
    const backend = createFakeBackend();
    backend.api.setHandler('POST /imports/staff', (request) => ({
        ...PREVIEW,
        committed: request.params.commit,
    }));
    await renderApp(backend, 'admin');
    await navigateTo(name, params);
    return backend.api;
}

async function chooseFile(size) {
    const asset = { uri: 'file:///cache/staff.csv', name: 'staff.csv', size, lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    fireEvent.press(await screen.findByText('Choose a file'));
}

test('the classes of a staff role are requested while another role is active', async () => {
    const backend = createFakeBackend();
    await renderApp(backend, 'parent');
    const account = buildAccount('parent');
    account.memberships.push(...buildAccount('teacher').memberships);
    backend.api.setHandler('GET /account', () => account);

    await act(async () => setAccount(account));

    expect(backend.api.requests.map(({ path }) => path)).toContain('/classes');
});

test.each([
    ['Overview', undefined, '6 of 7 steps done'],
    ['SchoolSetup', undefined, 'From XLSX or CSV'],
    ['Years', undefined, '200 days left'],
    ['Classes', undefined, '28 students · 12 subjects'],
    ['ClassDetail', { classId: IDS.class }, 'Jelena Ilić · Whole class'],
    ['People', undefined, 'Kovač Ana'],
    ['People', { tab: 'staff' }, 'Teacher · II-3'],
    ['StudentDetail', { studentId: IDS.student }, '4 March 2010'],
    ['StaffDetail', { staffId: IDS.staff }, 'Class teacher · Mathematics'],
])('%s %j renders its data', async (name, params, expectedText) => {
    await openAdminScreen(name, params);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the student form starts with the next free number', async () => {
    await openAdminScreen('People');
    await pressButton('Add student');
    expect(await screen.findByLabelText('Student number')).toHaveDisplayValue('0143');
});

test('a picked file is previewed and then saved', async () => {
    await openAdminScreen('Import', { kind: 'staff' });
    await chooseFile(100);
    fireEvent.press(await screen.findByText('Save 1 row'));
    expect(await screen.findByText('Import saved')).toBeOnTheScreen();
});

test('a file over 5 MB is refused without being sent', async () => {
    const api = await openAdminScreen('Import', { kind: 'staff' });
    await chooseFile(6 * 1024 * 1024);
    await screen.findByText(/larger than 5 MB/);
    expect(api.requests.filter(({ path }) => path === '/imports/staff')).toEqual([]);
});

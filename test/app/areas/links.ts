import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';
import { pressText } from '../support/actions';
import { createScreenRenderer } from '../support/renderApp';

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

const renderScreen = createScreenRenderer((api) => {
    api.setRows('/links', [
        LINK,
        { ...LINK, id: randomUUID(), title: 'Staff forms', audience: 'staff' },
    ]);
});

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

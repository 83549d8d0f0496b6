import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listPostedBodies, pressControl } from '../support/actions';
import { createScreenRenderer } from '../support/renderApp';
import { NEWS_ITEM } from '../support/rows';

const renderScreen = createScreenRenderer((api) => {
    api.setRows('/news', [{ ...NEWS_ITEM }]);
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

import { act, screen, waitFor } from '@testing-library/react-native';
import { listScreens } from '@/app/shell/screen-registry';
import { i18n } from '@/src/i18n';
import { navigationRef } from '@/src/navigation/navigate';
import { NAVIGATION_BY_AUDIENCE } from '@/src/navigation/audienceNavigation';
import { queryClient } from '@/src/state/queryClient';
import { IDS, TODAY } from './support/accounts';
import { CONVERSATION_ID, createMessagingBackend } from './support/messages';
import { navigateTo, renderApp } from './support/renderApp';
import { ACTIVITY, NEWS_ITEM, setActivityRows } from './support/rows';

/** Each screen reads the parameters that it knows and ignores the others. */
const PARAMS = {
    activityId: ACTIVITY.id,
    classId: IDS.class,
    conversationId: CONVERSATION_ID,
    date: TODAY,
    lessonNo: '1',
    newsId: NEWS_ITEM.id,
    staffId: IDS.staff,
    studentId: IDS.student,
    subjectId: IDS.subject,
    yearId: IDS.year,
};

const FAILURE_TITLES = [i18n.t('common.crashTitle'), i18n.t('common.loadFailed')];

async function renderScreen(screenName) {
    await navigateTo(screenName, PARAMS);
    await waitFor(() => {
        expect(queryClient.isFetching()).toBe(0);
        expect(screen.queryByLabelText(i18n.t('common.loading'))).not.toBeOnTheScreen();
    });
    return {
        screenName: navigationRef.getCurrentRoute().name,
        hasHeading: screen.queryAllByRole('heading').length > 0,
        failures: FAILURE_TITLES.filter((title) => screen.queryByText(title)),
    };
}

test.each(Object.keys(NAVIGATION_BY_AUDIENCE))('every screen renders for %s', async (audience) => {
    const backend = createMessagingBackend();
    backend.api.setRows('/news', [NEWS_ITEM]);
    setActivityRows(backend.api);
    await renderApp(backend, audience === 'guest' ? null : audience);
    const initialState = navigationRef.getRootState();

    for (const screenName of listScreens(audience)) {
        expect(await renderScreen(screenName)).toEqual({
            screenName,
            hasHeading: true,
            failures: [],
        });
        await act(async () => navigationRef.resetRoot(initialState));
    }
});

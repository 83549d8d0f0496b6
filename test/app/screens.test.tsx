import { screen, waitFor } from '@testing-library/react-native';
import { SCREENS } from '@/app/routes';
import { i18n } from '@/src/i18n';
import { navigationRef } from '@/src/navigation/navigate';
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

const CASES = Object.entries(SCREENS).flatMap(([screenName, { audiences }]) =>
    audiences.map((audience) => [screenName, audience]),
);

test.each(CASES)('%s renders for %s', async (screenName, audience) => {
    const backend = createMessagingBackend();
    backend.api.setRows('/news', [NEWS_ITEM]);
    setActivityRows(backend.api);
    await renderApp(backend, audience === 'guest' ? null : audience);

    await navigateTo(screenName, PARAMS);

    await waitFor(() => {
        expect(queryClient.isFetching()).toBe(0);
        expect(screen.queryByLabelText(i18n.t('common.loading'))).not.toBeOnTheScreen();
    });
    expect(navigationRef.getCurrentRoute().name).toBe(screenName);
    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
    expect(screen.queryByText(i18n.t('common.crashTitle'))).not.toBeOnTheScreen();
    expect(screen.queryByText(i18n.t('common.loadFailed'))).not.toBeOnTheScreen();
});

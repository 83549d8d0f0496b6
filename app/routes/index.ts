import { ALL_ROLES, type ScreenDefinition, type ScreenName } from '@/src/navigation/types';
import { absencesScreens } from './absences';
import { accountScreens } from './account';
import { activitiesScreens } from './activities';
import { calendarScreens } from './calendar';
import { conductScreens } from './conduct';
import { exportsScreens } from './exports';
import { gradesScreens } from './grades';
import { homeScreens } from './home';
import { importsScreens } from './imports';
import { invitesScreens } from './invites';
import { linksScreens } from './links';
import { messagesScreens } from './messages';
import { newsScreens } from './news';
import { notificationsScreens } from './notifications';
import { readingScreens } from './reading';
import { recordBookScreens } from './record-book';
import { rolloverScreens } from './rollover';
import { setupScreens } from './setup';
import { testsScreens } from './tests';
import { timetableScreens } from './timetable';

export const SCREENS: Record<ScreenName, ScreenDefinition> = {
    ...absencesScreens,
    ...accountScreens,
    ...activitiesScreens,
    ...calendarScreens,
    ...conductScreens,
    ...exportsScreens,
    ...gradesScreens,
    ...homeScreens,
    ...importsScreens,
    ...invitesScreens,
    ...linksScreens,
    ...messagesScreens,
    ...newsScreens,
    ...notificationsScreens,
    ...readingScreens,
    ...recordBookScreens,
    ...rolloverScreens,
    ...setupScreens,
    ...testsScreens,
    ...timetableScreens,
    More: {
        path: 'more',
        audiences: ALL_ROLES,
        load: async () => (await import('../bundles/common')).More,
    },
};

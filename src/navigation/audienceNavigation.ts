import type { ParseKeys } from 'i18next';
import type { IconName } from '@/src/theme';
import type { Audience, ScreenName } from './types';

export type TabDefinition = { screen: ScreenName; label: ParseKeys; icon: IconName };

/** `menu` is the entries of the More screen. A single tab is shown without a tab bar. */
type AudienceNavigation = { tabs: TabDefinition[]; menu: ScreenName[] };

const MESSAGES_TAB: TabDefinition = {
    screen: 'Messages',
    label: 'tabs.messages',
    icon: 'message-text',
};
const MORE_TAB: TabDefinition = { screen: 'More', label: 'tabs.more', icon: 'view-grid' };

const FAMILY_NAVIGATION: AudienceNavigation = {
    tabs: [
        { screen: 'Home', label: 'tabs.home', icon: 'home-variant' },
        { screen: 'Grades', label: 'tabs.grades', icon: 'chart-line' },
        { screen: 'Timetable', label: 'tabs.timetable', icon: 'calendar-clock' },
        MESSAGES_TAB,
        MORE_TAB,
    ],
    menu: [
        'Absences',
        'Tests',
        'Calendar',
        'Conduct',
        'Activities',
        'ReadingList',
        'RecordBook',
        'Links',
        'News',
        'Settings',
    ],
};

export const NAVIGATION_BY_AUDIENCE: Record<Audience, AudienceNavigation> = {
    guest: { tabs: [{ screen: 'SignIn', label: 'common.appName', icon: 'bell' }], menu: [] },
    unlinked: { tabs: [{ screen: 'Unlinked', label: 'common.appName', icon: 'bell' }], menu: [] },
    parent: FAMILY_NAVIGATION,
    student: FAMILY_NAVIGATION,
    teacher: {
        tabs: [
            { screen: 'Today', label: 'tabs.today', icon: 'home-variant' },
            { screen: 'ClassBook', label: 'tabs.classBook', icon: 'notebook-edit' },
            { screen: 'TeacherTimetable', label: 'tabs.timetable', icon: 'calendar-clock' },
            MESSAGES_TAB,
            MORE_TAB,
        ],
        menu: [
            'ClassAbsences',
            'ClassOverview',
            'ClassRecordBooks',
            'ClassInvites',
            'ManageActivities',
            'Calendar',
            'News',
            'Links',
            'Settings',
        ],
    },
    admin: {
        tabs: [
            { screen: 'Overview', label: 'tabs.overview', icon: 'home-variant' },
            { screen: 'SchoolSetup', label: 'tabs.schoolSetup', icon: 'town-hall' },
            { screen: 'People', label: 'tabs.people', icon: 'account-group' },
            MORE_TAB,
        ],
        menu: [
            'ClassBook',
            'ClassAbsences',
            'ClassOverview',
            'ClassRecordBooks',
            'News',
            'Links',
            'Exports',
            'Settings',
        ],
    },
};

export const SCHOOL_SETUP_MENU: ScreenName[] = [
    'Years',
    'Classes',
    'TimetableEditor',
    'BellSchedules',
    'TimetableChanges',
    'Calendar',
    'ClassInvites',
    'Import',
    'ManageActivities',
    'ManageLinks',
    'NewYear',
];

export function getTabRouteName(screen: ScreenName): string {
    return `${screen}Tab`;
}

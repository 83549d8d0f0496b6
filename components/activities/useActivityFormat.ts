import {
    formatMeeting,
    formatMemberDates,
    type Activity,
    type ActivityMembership,
    type IsoDate,
    type MeetingClash,
    type StudentMeeting,
} from '@zvono/contract';
import { useI18n } from '@/src/i18n/context';
import { formatRoom } from '@/src/utils/lessonText';

type ActivityFormatters = {
    /** One line per meeting, or the typed schedule of an activity without meetings. */
    formatSchedule: (activity: Activity) => string;
    /** Empty for a request. */
    formatMemberDates: (membership: ActivityMembership) => string;
    formatNextMeeting: (meeting: StudentMeeting, today: IsoDate) => string;
    formatClash: (clash: MeetingClash) => string;
};

export function useActivityFormat(): ActivityFormatters {
    const { t, language, formatDay } = useI18n();
    return {
        formatSchedule({ meetings, schedule }) {
            const lines = meetings.map((meeting) =>
                formatMeeting({ ...meeting, room: formatRoom(t, meeting.room) }, language),
            );
            return lines.join('\n') || schedule || t('activities.noMeetings');
        },
        formatMemberDates: (membership) => formatMemberDates(membership, language),
        formatNextMeeting({ date, start }, today) {
            return t('activities.nextMeetingAt', { day: formatDay(date, today), time: start });
        },
        formatClash({ meeting, subjectNames, isEveryWeek }) {
            return t(isEveryWeek ? 'activities.clashEveryWeek' : 'activities.clashEveryOtherWeek', {
                meeting: formatMeeting({ ...meeting, room: '' }, language),
                subjects: subjectNames.join(', '),
            });
        },
    };
}

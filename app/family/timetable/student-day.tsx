import {
    addDays,
    capitalizeText,
    getLessonsOnDate,
    getWeekStart,
    isSchoolOpen,
    listMeetingsOnDate,
    listWeekDates,
    localizeText,
    TEST_KIND_LABELS,
    type IsoDate,
    type StudentActivity,
    type TestAnnouncement,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { ACTIVITY_STYLES } from '@/components/activities/activityStyles';
import Timeline from '@/components/timetable/Timeline';
import {
    buildStudentLessonEntry,
    isTestInLesson,
    type TimelineEntry,
} from '@/components/timetable/timelineEntries';
import Banner from '@/components/ui/Banner';
import Section from '@/components/ui/Section';
import { useSchoolClock } from '@/hooks/use-clock';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { formatRoom } from '@/src/utils/lessonText';
import { joinDetails } from '@/src/utils/text';
import type { DayProps } from '../../common/timetable/week-page';

type Props = DayProps & { tests: TestAnnouncement[]; activities: StudentActivity[] };

/** The weekend days without a tab. Their meetings are listed under the week's last tab. */
function listTrailingDates({ timetable, date }: DayProps): IsoDate[] {
    if (date !== listWeekDates(timetable, date).at(-1)) return [];
    const sunday = addDays(getWeekStart(date), 6);
    return [addDays(sunday, -1), sunday].filter((day) => day > date);
}

export default function StudentDay({ timetable, date, tests, activities }: Props): ReactNode {
    const { t, language, formatDate } = useI18n();
    const clock = useSchoolClock();

    function listMeetingEntries(day: IsoDate): TimelineEntry[] {
        if (!isSchoolOpen(timetable, day)) return [];
        return listMeetingsOnDate(activities, day).map(({ activityId, ...meeting }) => ({
            key: `${activityId} ${meeting.start}`,
            start: meeting.start,
            end: meeting.end,
            icon: ACTIVITY_STYLES[meeting.category].icon,
            title: meeting.name,
            subtitle: joinDetails(
                t('activities.activity'),
                formatRoom(t, meeting.room),
                meeting.leaderName,
            ),
            marks: [],
            onPress: () => openScreen('ActivityDetail', { activityId }),
        }));
    }

    const lessons = getLessonsOnDate(timetable, date);
    const lessonEntries = lessons.map((lesson) => ({
        ...buildStudentLessonEntry(t, lesson, clock, tests),
        onPress: tests.some((test) => isTestInLesson(test, lesson))
            ? () => openScreen('Tests')
            : undefined,
    }));
    const entries = [...lessonEntries, ...listMeetingEntries(date)].sort((first, second) =>
        first.start.localeCompare(second.start),
    );
    const testsOutsideLessons = tests.filter(
        (test) => test.date === date && !lessons.some((lesson) => isTestInLesson(test, lesson)),
    );
    const meetingDates = listTrailingDates({ timetable, date }).filter(
        (day) => listMeetingEntries(day).length > 0,
    );

    return (
        <>
            {testsOutsideLessons.map((test) => (
                <Banner
                    key={test.id}
                    tone="caution"
                    icon="file-document-edit-outline"
                    message={joinDetails(
                        localizeText(TEST_KIND_LABELS[test.kind], language),
                        test.subjectName,
                        test.topic,
                    )}
                />
            ))}
            <Timeline entries={entries} />
            {meetingDates.map((day) => (
                <Section key={day} title={capitalizeText(formatDate(day, 'longWithWeekday'))}>
                    <Timeline entries={listMeetingEntries(day)} />
                </Section>
            ))}
        </>
    );
}

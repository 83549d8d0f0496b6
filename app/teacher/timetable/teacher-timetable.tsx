import { getLessonsOnDate, type Lesson, type SchoolClock } from '@zvono/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Timeline from '@/components/timetable/Timeline';
import { buildLessonEntry, type TimelineEntry } from '@/components/timetable/timelineEntries';
import { useSchoolClock } from '@/hooks/use-clock';
import { useActiveStaff } from '@/hooks/use-session';
import { useTeacherTimetable } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import { useFontScale } from '@/src/theme';
import { formatRoom } from '@/src/utils/lessonText';
import { joinDetails } from '@/src/utils/text';
import WeekPage, { type DayProps } from '../../common/timetable/week-page';
import { openRollCall } from '../roll-call/open-roll-call';

const MIN_WIDTH_FOR_ALL_DAYS = 1200;

function buildTeacherEntry(
    t: TFunction,
    lesson: Lesson,
    clock: SchoolClock,
    staffId: string,
): TimelineEntry {
    const entry = {
        ...buildLessonEntry(t, lesson, clock),
        title: lesson.studentName ?? lesson.className,
        subtitle: joinDetails(
            lesson.subjectName,
            lesson.studentName && lesson.className,
            formatRoom(t, lesson.room),
        ),
    };
    if (lesson.teacherId !== staffId) {
        return {
            ...entry,
            cancelled: true,
            minutesLeft: undefined,
            marks: [],
            note: joinDetails(t('timetable.coveredBy', { name: lesson.teacherName }), entry.note),
        };
    }
    const replacedName = lesson.regularTeacherId === staffId ? null : lesson.regularTeacherName;
    const hasRollCall = !lesson.cancelled && lesson.date <= clock.date;
    return {
        ...entry,
        onPress: hasRollCall ? () => openRollCall(lesson) : undefined,
        note: joinDetails(
            replacedName && t('timetable.insteadOf', { name: replacedName }),
            entry.note,
        ),
    };
}

function TeacherDay({ timetable, date, compact }: DayProps & { compact: boolean }): ReactNode {
    const { t } = useI18n();
    const { staffId } = useActiveStaff();
    const clock = useSchoolClock();
    const lessons = getLessonsOnDate(timetable, date);
    return (
        <Timeline
            compact={compact}
            entries={lessons.map((lesson) => buildTeacherEntry(t, lesson, clock, staffId))}
        />
    );
}

export default function TeacherTimetableScreen(): ReactNode {
    const query = useTeacherTimetable();
    const { width } = useWindowDimensions();
    const fontScale = useFontScale();
    const showsAllDays = width >= MIN_WIDTH_FOR_ALL_DAYS * fontScale;
    return (
        <WeekPage
            query={query}
            showsAllDays={showsAllDays}
            renderDay={(day) => <TeacherDay {...day} compact={showsAllDays} />}
        />
    );
}

import { findNextSchoolDay, getLessonsOnDate, type IsoDate, type Timetable } from '@zvono/contract';
import type { ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import { describeFreeDay } from '@/components/timetable/dayNotices';
import DayStatus from '@/components/timetable/DayStatus';
import LessonRow from '@/components/timetable/LessonRow';
import { buildStudentLessonEntry } from '@/components/timetable/timelineEntries';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import { useSchoolClock } from '@/hooks/use-clock';
import { useStudentTests } from '@/hooks/use-tests';
import { useStudentTimetable } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

type DaySectionProps = {
    timetable: Timetable;
    date: IsoDate;
    /** Lists the lessons in one row, so that what is still ahead stays near the top. */
    isOver?: boolean;
};

function DaySection({ timetable, date, isOver }: DaySectionProps): ReactNode {
    const { t, language, formatDay } = useI18n();
    const clock = useSchoolClock();
    const tests = useStudentTests().data ?? [];
    const lessons = getLessonsOnDate(timetable, date);
    const title = formatDay(date, clock.date, 'longWithWeekday');
    const openTimetable = (): void => openScreen('Timetable', { date });

    if (lessons.length === 0) {
        const notice = describeFreeDay(t, language, timetable, date);
        return (
            <Section title={title}>
                <ListCard>
                    <ListRow
                        leading={<IconWell icon={notice.icon} />}
                        title={notice.title}
                        subtitle={notice.message}
                        onPress={openTimetable}
                    />
                </ListCard>
            </Section>
        );
    }
    const heldLessons = lessons.filter((lesson) => !lesson.cancelled);
    const count = heldLessons.length;
    return (
        <Section
            title={title}
            action={{ label: t('timetable.lessonCount', { count }), onPress: openTimetable }}
        >
            <DayStatus timetable={timetable} date={date} />
            <ListCard>
                {isOver && count > 0 ? (
                    <ListRow
                        leading={<IconWell icon="check" tone="success" />}
                        title={t('timetable.lessonsOver')}
                        subtitle={heldLessons.map(({ subjectName }) => subjectName).join(', ')}
                        onPress={openTimetable}
                    />
                ) : (
                    // Keyed by index, so that a switch of student reuses the rows.
                    lessons.map((lesson, index) => (
                        <LessonRow
                            key={index}
                            lesson={lesson}
                            marks={buildStudentLessonEntry(t, lesson, clock, tests).marks}
                            onPress={openTimetable}
                        />
                    ))
                )}
            </ListCard>
        </Section>
    );
}

/** Today's lessons and, once none of them is left, those of the next school day. */
export default function TodayWidget(): ReactNode {
    const { t } = useI18n();
    const clock = useSchoolClock();
    const query = useStudentTimetable();
    const timetable = query.data;
    if (!timetable) {
        return (
            <Section title={t('common.today')}>
                <QueryView query={query} hideStaleBanner>
                    {() => null}
                </QueryView>
            </Section>
        );
    }
    const isSchoolOver = getLessonsOnDate(timetable, clock.date).every(
        (lesson) => lesson.cancelled || lesson.end <= clock.time,
    );
    const nextDate = isSchoolOver ? findNextSchoolDay(timetable, clock.date) : undefined;
    return (
        <>
            <DaySection timetable={timetable} date={clock.date} isOver={isSchoolOver} />
            {nextDate ? <DaySection timetable={timetable} date={nextDate} /> : null}
        </>
    );
}

import {
    findDayException,
    findRollCall,
    getLessonsOnDate,
    type Lesson,
    type RollCall,
    type Timetable,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import CurrentLessonCard from '@/components/today/CurrentLessonCard';
import { isHeldBy, type DayLessonProps } from '@/components/today/dayLesson';
import DayLessonRow from '@/components/today/DayLessonRow';
import NextSchoolDay from '@/components/today/NextSchoolDay';
import EmptyState from '@/components/ui/EmptyState';
import ListCard from '@/components/ui/ListCard';
import Section from '@/components/ui/Section';
import { useSchoolClock } from '@/hooks/use-clock';
import { usePrefetchRollSheet } from '@/hooks/use-roll-calls';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { openRollCall } from '../roll-call/open-roll-call';

type Props = { timetable: Timetable; rollCalls: RollCall[] };

export default function DayLessons({ timetable, rollCalls }: Props): ReactNode {
    const { t } = useI18n();
    const { staffId } = useActiveStaff();
    const clock = useSchoolClock();
    const lessons = getLessonsOnDate(timetable, clock.date);
    const currentLesson = lessons.find(
        (lesson) => isHeldBy(lesson, staffId) && lesson.end > clock.time,
    );
    const otherLessons = lessons.filter((lesson) => lesson !== currentLesson);
    usePrefetchRollSheet(currentLesson);

    function buildLessonProps(lesson: Lesson): DayLessonProps {
        return {
            lesson,
            clock,
            staffId,
            rollCall: findRollCall(rollCalls, lesson),
            onOpenRoll: () => openRollCall(lesson),
            onOpenGrades: () =>
                openScreen('SubjectBook', { subjectId: lesson.subjectId, tab: 'grades' }),
        };
    }

    return (
        <>
            {lessons.length === 0 ? (
                <EmptyState
                    icon="coffee-outline"
                    title={t('today.noLessonsTitle')}
                    message={
                        findDayException(timetable, clock.date)?.name ?? t('today.noLessonsMessage')
                    }
                    action={{
                        label: t('today.openClassBook'),
                        variant: 'secondary',
                        onPress: () => openScreen('ClassBook'),
                    }}
                />
            ) : null}
            {currentLesson ? <CurrentLessonCard {...buildLessonProps(currentLesson)} /> : null}
            {otherLessons.length > 0 ? (
                <Section
                    title={t(currentLesson ? 'today.otherLessons' : 'today.todaysLessons')}
                    action={{
                        label: t('timetable.thisWeek'),
                        onPress: () => openScreen('TeacherTimetable', { date: clock.date }),
                    }}
                >
                    <ListCard>
                        {otherLessons.map((lesson) => (
                            <DayLessonRow key={lesson.slotId} {...buildLessonProps(lesson)} />
                        ))}
                    </ListCard>
                </Section>
            ) : null}
            {currentLesson ? null : (
                <NextSchoolDay
                    timetable={timetable}
                    staffId={staffId}
                    today={clock.date}
                    onOpen={(date) => openScreen('TeacherTimetable', { date })}
                />
            )}
        </>
    );
}

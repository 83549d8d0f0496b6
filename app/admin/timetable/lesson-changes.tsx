import { getLessonsOnDate, type IsoDate, type Lesson, type Timetable } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import AfterFirstFrame from '@/components/layout/AfterFirstFrame';
import QueryView from '@/components/layout/QueryView';
import SplitColumns from '@/components/layout/SplitColumns';
import SchoolLessonList from '@/components/timetable/SchoolLessonList';
import AppText from '@/components/ui/AppText';
import Column from '@/components/layout/Column';
import EmptyState from '@/components/ui/EmptyState';
import Section from '@/components/ui/Section';
import { useToday } from '@/hooks/use-clock';
import { useCurrentYear } from '@/hooks/use-school';
import { useSchoolTimetable } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import LessonChangeForm from './lesson-change-form';
import LessonPicker from './lesson-picker';

function NoTimetable(): ReactNode {
    const { t } = useI18n();
    return (
        <EmptyState
            icon="calendar-clock-outline"
            title={t('timetable.free.noTimetable')}
            message={t('timetableSetup.changes.noTimetableHint')}
            action={{
                label: t('timetableSetup.changes.openEditor'),
                onPress: () => openScreen('TimetableEditor'),
            }}
        />
    );
}

type UpcomingChangesProps = {
    timetable: Timetable;
    dates: IsoDate[];
    onSelect: (lesson: Lesson) => void;
};

function UpcomingChanges({ timetable, dates, onSelect }: UpcomingChangesProps): ReactNode {
    const { t, formatDay } = useI18n();
    const today = useToday();
    const days = dates
        .map((date) => ({
            date,
            lessons: getLessonsOnDate(timetable, date).filter(({ change }) => change),
        }))
        .filter(({ lessons }) => lessons.length > 0);
    if (days.length === 0) return null;
    return (
        <Section title={t('timetableSetup.changes.upcoming')}>
            {days.map(({ date, lessons }) => (
                <Column key={date} gap="xs">
                    <AppText variant="label" color="accent">
                        {formatDay(date, today, 'longWithWeekday')}
                    </AppText>
                    <SchoolLessonList lessons={lessons} onSelect={onSelect} />
                </Column>
            ))}
        </Section>
    );
}

function LessonChangeEditor({ timetable }: { timetable: Timetable }): ReactNode {
    const today = useToday();
    const [editedLesson, setEditedLesson] = useState<Lesson | null>(null);
    const upcomingDates = [...new Set(timetable.changes.map(({ date }) => date))]
        .filter((date) => date >= today)
        .sort();
    const upcomingChanges = (
        <AfterFirstFrame>
            <UpcomingChanges
                timetable={timetable}
                dates={upcomingDates}
                onSelect={setEditedLesson}
            />
        </AfterFirstFrame>
    );
    return (
        <>
            <SplitColumns
                first={<LessonPicker timetable={timetable} onSelect={setEditedLesson} />}
                second={upcomingDates.length > 0 ? upcomingChanges : null}
            />
            {editedLesson ? (
                <LessonChangeForm
                    timetable={timetable}
                    lesson={editedLesson}
                    onClose={() => setEditedLesson(null)}
                />
            ) : null}
        </>
    );
}

export default function LessonChanges(): ReactNode {
    const yearQuery = useCurrentYear();
    const timetableQuery = useSchoolTimetable();
    if (!yearQuery.data) return <QueryView query={yearQuery}>{() => <NoTimetable />}</QueryView>;
    return (
        <QueryView query={timetableQuery}>
            {(timetable) =>
                timetable.slots.length > 0 ? (
                    <LessonChangeEditor timetable={timetable} />
                ) : (
                    <NoTimetable />
                )
            }
        </QueryView>
    );
}

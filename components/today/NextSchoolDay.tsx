import { findNextSchoolDay, getLessonsOnDate, type IsoDate, type Timetable } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import IconWell from '../ui/IconWell';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import { formatLessonDetails, formatLessonTitle, isHeldBy } from './dayLesson';

type Props = {
    timetable: Timetable;
    staffId: string;
    today: IsoDate;
    onOpen: (date: IsoDate) => void;
};

export default function NextSchoolDay({ timetable, staffId, today, onOpen }: Props): ReactNode {
    const { t, formatDay } = useI18n();
    const date = findNextSchoolDay(timetable, today);
    if (!date) return null;
    const lessons = getLessonsOnDate(timetable, date).filter((lesson) => isHeldBy(lesson, staffId));
    if (lessons.length === 0) return null;
    return (
        <Section title={formatDay(date, today, 'longWithWeekday')}>
            <ListCard>
                {lessons.map((lesson) => (
                    <ListRow
                        key={lesson.slotId}
                        title={formatLessonTitle(lesson)}
                        subtitle={formatLessonDetails(t, lesson)}
                        leading={<IconWell text={lesson.lessonNo} />}
                        onPress={() => onOpen(date)}
                    />
                ))}
            </ListCard>
        </Section>
    );
}

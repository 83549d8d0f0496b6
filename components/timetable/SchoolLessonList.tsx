import type { Lesson } from '@zvono/contract';
import type { ReactNode } from 'react';
import ListCard from '@/components/ui/ListCard';
import { useI18n } from '@/src/i18n/context';
import LessonRow from './LessonRow';
import { listChangeMarks } from './timelineEntries';

type Props = { lessons: Lesson[]; onSelect: (lesson: Lesson) => void };

export default function SchoolLessonList({ lessons, onSelect }: Props): ReactNode {
    const { t } = useI18n();
    return (
        <ListCard>
            {lessons.map((lesson) => (
                <LessonRow
                    key={lesson.slotId}
                    detailed
                    lesson={lesson}
                    marks={listChangeMarks(t, lesson)}
                    onPress={() => onSelect(lesson)}
                />
            ))}
        </ListCard>
    );
}

import type { Lesson } from '@zvono/contract';
import type { ReactNode } from 'react';
import IconWell from '@/components/ui/IconWell';
import ListRow from '@/components/ui/ListRow';
import { useI18n } from '@/src/i18n/context';
import { formatRoom, formatTimes } from '@/src/utils/lessonText';
import { joinDetails } from '@/src/utils/text';
import LessonMarks from './LessonMarks';
import type { LessonMark } from './timelineEntries';

type Props = {
    lesson: Lesson;
    marks: LessonMark[];
    /** Also names the class, the student and the teacher, for a list across the school. */
    detailed?: boolean;
    onPress: () => void;
};

export default function LessonRow({ lesson, marks, detailed, onPress }: Props): ReactNode {
    const { t } = useI18n();
    return (
        <ListRow
            leading={
                <IconWell text={lesson.lessonNo} tone={lesson.cancelled ? 'neutral' : 'gold'} />
            }
            title={joinDetails(
                detailed && lesson.className,
                lesson.subjectName,
                detailed && lesson.studentName,
            )}
            subtitle={joinDetails(
                formatTimes(lesson),
                formatRoom(t, lesson.room),
                detailed && lesson.teacherName,
            )}
            trailing={<LessonMarks marks={marks} />}
            onPress={onPress}
        />
    );
}

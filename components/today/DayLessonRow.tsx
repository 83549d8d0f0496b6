import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import IconWell from '../ui/IconWell';
import ListRow from '../ui/ListRow';
import RoundButton from '../ui/RoundButton';
import { formatLessonDetails, formatLessonTitle, type DayLessonProps } from './dayLesson';
import LessonStatus from './LessonStatus';

export default function DayLessonRow(props: DayLessonProps): ReactNode {
    const { t } = useI18n();
    const { lesson, staffId, onOpenRoll, onOpenGrades } = props;
    const title = formatLessonTitle(lesson);
    const gradesButton = (
        <RoundButton
            variant="well"
            icon="notebook-edit-outline"
            label={t('today.openGrades', { lesson: title })}
            onPress={onOpenGrades}
        />
    );
    return (
        <ListRow
            title={title}
            subtitle={formatLessonDetails(t, lesson)}
            leading={
                <IconWell text={lesson.lessonNo} tone={lesson.cancelled ? 'neutral' : 'gold'} />
            }
            action={lesson.regularTeacherId === staffId ? gradesButton : null}
            onPress={lesson.cancelled ? undefined : onOpenRoll}
        >
            <LessonStatus {...props} />
        </ListRow>
    );
}

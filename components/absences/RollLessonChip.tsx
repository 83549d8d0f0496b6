import { LESSON_NUMBERS, type Lesson } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import { formatTimes } from '@/src/utils/lessonText';
import { joinDetails } from '@/src/utils/text';
import SelectChip from '../forms/SelectChip';

export type LessonChoice = Pick<Lesson, 'lessonNo' | 'studentId'>;

type Props = {
    /** One subject's lessons on one date. */
    lessons: Lesson[];
    value: LessonChoice | undefined;
    onChange: (choice: LessonChoice) => void;
};

/** Offers the lessons of the timetable first, then every other number for the whole roster. */
export default function RollLessonChip({ lessons, value, onChange }: Props): ReactNode {
    const { t } = useI18n();
    const unscheduledNumbers = LESSON_NUMBERS.filter(
        (lessonNo) => !lessons.some((lesson) => lesson.lessonNo === lessonNo && !lesson.studentId),
    );
    const choices = [
        ...lessons.map((lesson) => ({ ...lesson, description: formatTimes(lesson) })),
        ...unscheduledNumbers.map((lessonNo) => ({
            lessonNo,
            studentId: null,
            studentName: null,
            description: t('absences.roll.notInTimetable'),
        })),
    ];
    return (
        <SelectChip
            label={t('common.lesson')}
            options={choices.map(({ lessonNo, studentName, description }, index) => ({
                value: index,
                label: joinDetails(t('timetable.lessonNo', { lessonNo }), studentName),
                description,
            }))}
            value={choices.findIndex(
                ({ lessonNo, studentId }) =>
                    lessonNo === value?.lessonNo && studentId === value.studentId,
            )}
            onChange={(index) => onChange(choices[index])}
        />
    );
}

import {
    addDays,
    capitalizeText,
    compareNames,
    findNextSchoolDay,
    getLessonsOnDate,
    type Lesson,
    type SlotDetails,
    type Timetable,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import DateChip from '@/components/forms/DateChip';
import DateStepper from '@/components/forms/DateStepper';
import SelectChip from '@/components/forms/SelectChip';
import Row from '@/components/layout/Row';
import { describeFreeDay } from '@/components/timetable/dayNotices';
import SchoolLessonList from '@/components/timetable/SchoolLessonList';
import EmptyState from '@/components/ui/EmptyState';
import type { Option } from '@/components/ui/option';
import { useToday } from '@/hooks/use-clock';
import { useI18n } from '@/src/i18n/context';

type Props = { timetable: Timetable; onSelect: (lesson: Lesson) => void };

function listFilterOptions(slots: SlotDetails[], kind: 'class' | 'teacher'): Option<string>[] {
    const labelById = new Map(slots.map((slot) => [slot[`${kind}Id`], slot[`${kind}Name`]]));
    return [...labelById]
        .flatMap(([value, label]) => (value && label ? [{ value, label }] : []))
        .sort((first, second) => compareNames(first.label, second.label));
}

/** One day's lessons of a class or of a teacher. `timetable` must have slots. */
export default function LessonPicker({ timetable, onSelect }: Props): ReactNode {
    const { t, language, formatDate } = useI18n();
    const today = useToday();
    const classOptions = listFilterOptions(timetable.slots, 'class');
    const [date, setDate] = useState(
        () => findNextSchoolDay(timetable, addDays(today, -1)) ?? today,
    );
    const [classOrTeacherId, setClassOrTeacherId] = useState(classOptions[0].value);
    const lessons = getLessonsOnDate(timetable, date).filter((lesson) =>
        [lesson.classId, lesson.teacherId, lesson.regularTeacherId].includes(classOrTeacherId),
    );
    return (
        <>
            <Row wrap>
                <SelectChip
                    label={t('common.class')}
                    options={classOptions}
                    value={classOrTeacherId}
                    onChange={setClassOrTeacherId}
                />
                <SelectChip
                    label={t('common.teacher')}
                    options={listFilterOptions(timetable.slots, 'teacher')}
                    value={classOrTeacherId}
                    onChange={setClassOrTeacherId}
                />
                <DateChip value={date} today={today} onChange={setDate} />
            </Row>
            <DateStepper
                unit="day"
                title={capitalizeText(formatDate(date, 'longWithWeekday'))}
                subtitle={t('timetableSetup.changes.hint')}
                onStep={(direction) => setDate(addDays(date, direction))}
            />
            {lessons.length > 0 ? (
                <SchoolLessonList lessons={lessons} onSelect={onSelect} />
            ) : (
                <EmptyState {...describeFreeDay(t, language, timetable, date)} />
            )}
        </>
    );
}

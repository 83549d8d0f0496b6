import {
    findLessonClashes,
    lessonChangeSchema,
    listSimultaneousLessons,
    type Lesson,
    type LessonChangeInput,
    type Timetable,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import FormSheet from '@/components/forms/FormSheet';
import SelectField from '@/components/forms/SelectField';
import SwitchField from '@/components/forms/SwitchField';
import TextField from '@/components/forms/TextField';
import ClashList from '@/components/timetable/ClashList';
import type { Option } from '@/components/ui/option';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useStaff } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { lessonChangesApi } from '@/src/services/timetableApi';
import { joinDetails } from '@/src/utils/text';

type Props = { timetable: Timetable; lesson: Lesson; onClose: () => void };

/** The school's other teachers, with those who are free during `lesson` first. */
function useSubstituteOptions(timetable: Timetable, lesson: Lesson): Option<string | null>[] {
    const { t } = useI18n();
    const staff = useStaff().data ?? [];
    const classNameByTeacherId = new Map(
        listSimultaneousLessons(timetable, lesson).map((other) => [
            other.teacherId,
            other.className,
        ]),
    );
    const teacherOptions = staff
        .filter(
            ({ id, role, retired }) =>
                role === 'teacher' && !retired && id !== lesson.regularTeacherId,
        )
        .sort(
            (first, second) =>
                Number(classNameByTeacherId.has(first.id)) -
                Number(classNameByTeacherId.has(second.id)),
        )
        .map(({ id, fullName }) => ({
            value: id,
            label: fullName,
            description: classNameByTeacherId.has(id)
                ? t('timetableSetup.changes.busy', { className: classNameByTeacherId.get(id) })
                : t('timetableSetup.changes.free'),
        }));
    return [{ value: null, label: t('timetableSetup.changes.noSubstitute') }, ...teacherOptions];
}

export default function LessonChangeForm({ timetable, lesson, onClose }: Props): ReactNode {
    const { t, formatDate } = useI18n();
    const { saveRow, deleteRow } = useRowActions(lessonChangesApi, lesson.change?.id);
    const substituteOptions = useSubstituteOptions(timetable, lesson);
    const { change, slotId, date, lessonNo } = lesson;
    const form = useSchemaForm(
        lessonChangeSchema,
        change ?? { slotId, date, cancelled: false, substituteId: null, room: '', note: '' },
    );
    const { control } = form;
    const [cancelled, teacherId = null, room = ''] = useWatch({
        control,
        name: ['cancelled', 'substituteId', 'room'],
    });
    const clashes = cancelled ? [] : findLessonClashes(timetable, lesson, { teacherId, room });

    function saveChange(values: LessonChangeInput): Promise<unknown> {
        const input = values.cancelled ? { ...values, substituteId: null, room: '' } : values;
        return saveRow(input);
    }

    return (
        <FormSheet
            form={form}
            eyebrow={joinDetails(
                lesson.className,
                formatDate(date, 'shortWithWeekday'),
                t('timetable.lessonNo', { lessonNo }),
            )}
            title={joinDetails(lesson.subjectName, lesson.studentName)}
            submitLabel={clashes.length > 0 ? t('timetableSetup.saveAnyway') : undefined}
            onSubmit={saveChange}
            onDelete={deleteRow}
            deleteLabel={t('timetableSetup.changes.delete')}
            deleteMessage={t('timetableSetup.changes.deleteMessage')}
            onClose={onClose}
        >
            <SwitchField
                control={control}
                name="cancelled"
                label={t('timetableSetup.changes.cancelLesson')}
            />
            {cancelled ? null : (
                <>
                    <SelectField
                        control={control}
                        name="substituteId"
                        label={t('timetable.marks.substitute')}
                        options={substituteOptions}
                    />
                    <TextField control={control} name="room" label={t('timetable.marks.room')} />
                    <ClashList clashes={clashes} />
                </>
            )}
            <TextField
                control={control}
                name="note"
                label={t('timetableSetup.changes.note')}
                hint={t('timetableSetup.changes.alertHint')}
            />
        </FormSheet>
    );
}

import {
    findSlotClashes,
    LESSON_NUMBERS,
    listBellTimes,
    Refusal,
    SCHOOL_WEEKDAYS,
    timetableSlotSchema,
    type SchoolTimetable,
    type SlotDetails,
    type Subject,
    type TimetableSlotInput,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import DateTimeField from '@/components/forms/DateTimeField';
import FieldPair from '@/components/forms/FieldPair';
import FormSheet from '@/components/forms/FormSheet';
import { listWeekdayOptions } from '@/components/forms/options';
import SelectField from '@/components/forms/SelectField';
import TextField from '@/components/forms/TextField';
import ClashList from '@/components/timetable/ClashList';
import { formatCell, type GridCell } from '@/components/timetable/gridCells';
import Banner from '@/components/ui/Banner';
import SwitchRow from '@/components/ui/SwitchRow';
import { useToday } from '@/hooks/use-clock';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useStudents } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { timetableSlotsApi } from '@/src/services/timetableApi';
import { formatTimes } from '@/src/utils/lessonText';
import SlotSubjectField from './slot-subject-field';

type Props = {
    classId: string;
    timetable: SchoolTimetable;
    subjects: Subject[];
    cell: GridCell;
    /** The slot to edit. Without it the form adds one. */
    slot?: SlotDetails;
    onClose: () => void;
};

/** A new slot's own times start as those of the class's other lessons with that number. */
function buildDefaultValues({
    classId,
    timetable,
    cell,
    slot,
}: Props): Partial<TimetableSlotInput> {
    const timesSource =
        slot ??
        timetable.slots.find(
            (other) => other.classId === classId && other.lessonNo === cell.lessonNo && other.start,
        );
    return {
        classId,
        weekday: cell.weekday,
        lessonNo: cell.lessonNo,
        subjectId: slot?.subjectId,
        studentId: slot?.studentId ?? null,
        room: slot?.room ?? '',
        start: timesSource?.start ?? null,
        end: timesSource?.end ?? null,
    };
}

export default function SlotForm(props: Props): ReactNode {
    const { classId, timetable, subjects, slot, onClose } = props;
    const { t, language } = useI18n();
    const today = useToday();
    const { saveRow, deleteRow } = useRowActions(timetableSlotsApi, slot?.id);

    const form = useSchemaForm(timetableSlotSchema, buildDefaultValues(props));
    const { control } = form;
    const [weekday, lessonNo, subjectId, studentId = null, room = '', start = null, end = null] =
        useWatch({
            control,
            name: ['weekday', 'lessonNo', 'subjectId', 'studentId', 'room', 'start', 'end'],
        });
    const subject = subjects.find(({ id }) => id === subjectId);
    const students = useStudents(subject ? { subjectId } : null).data ?? [];

    const [prefersOwnTimes, setPrefersOwnTimes] = useState(Boolean(slot?.start));
    const bellTimes = listBellTimes(timetable, classId, lessonNo);
    const hasOwnTimes = prefersOwnTimes || bellTimes.length === 0;
    const times = hasOwnTimes ? { start, end } : { start: null, end: null };

    const clashes = subject
        ? findSlotClashes(timetable, {
              id: slot?.id,
              classId,
              weekday,
              lessonNo,
              subjectId,
              studentId,
              room,
              ...times,
              teacherId: subject.teacherId,
              wholeClass: subject.wholeClass,
          })
        : [];
    // The server refuses this clash, so the button does not offer to save in spite of it.
    const isLessonTaken = clashes.some(
        ({ kind, other }) => kind === 'student' && other.lessonNo === lessonNo,
    );

    const isAnotherLesson =
        slot?.weekday !== weekday || slot.subjectId !== subjectId || slot.studentId !== studentId;
    const losesChanges =
        isAnotherLesson &&
        timetable.changes.some(({ slotId, date }) => slotId === slot?.id && date >= today);

    function toggleOwnTimes(isEnabled: boolean): void {
        setPrefersOwnTimes(isEnabled);
        form.setValue('start', isEnabled ? bellTimes[0].start : null, { shouldDirty: true });
        form.setValue('end', isEnabled ? bellTimes[0].end : null, { shouldDirty: true });
    }

    function saveSlot(values: TimetableSlotInput): Promise<unknown> {
        if (hasOwnTimes && !start) throw new Refusal('required', { field: 'start' });
        return saveRow({ ...values, ...times });
    }

    return (
        <FormSheet
            form={form}
            eyebrow={formatCell(t, language, { weekday, lessonNo })}
            title={t(slot ? 'timetableSetup.editor.editLesson' : 'timetableSetup.editor.newLesson')}
            submitLabel={
                clashes.length > 0 && !isLessonTaken ? t('timetableSetup.saveAnyway') : undefined
            }
            onSubmit={saveSlot}
            onDelete={deleteRow}
            deleteMessage={t('timetableSetup.editor.deleteMessage')}
            onClose={onClose}
        >
            <SlotSubjectField form={form} subjects={subjects} slots={timetable.slots} />
            <ClashList clashes={clashes} />
            {losesChanges ? <Banner message={t('timetableSetup.editor.changesLost')} /> : null}
            {bellTimes.length > 0 ? (
                <SwitchRow
                    title={t('timetableSetup.editor.ownTimes')}
                    subtitle={t('timetableSetup.editor.bellTimes', {
                        times: [...new Set(bellTimes.map(formatTimes))].join(' / '),
                    })}
                    value={prefersOwnTimes}
                    onChange={toggleOwnTimes}
                />
            ) : null}
            {hasOwnTimes ? (
                <FieldPair>
                    <DateTimeField
                        control={control}
                        name="start"
                        mode="time"
                        label={t('timetable.start')}
                    />
                    <DateTimeField
                        control={control}
                        name="end"
                        mode="time"
                        label={t('timetable.end')}
                    />
                </FieldPair>
            ) : null}
            <FieldPair>
                <TextField control={control} name="room" label={t('timetableSetup.room')} />
                <SelectField
                    control={control}
                    name="studentId"
                    label={t('timetableSetup.editor.attendees')}
                    options={[
                        {
                            value: null,
                            label: t(
                                subject?.wholeClass === false
                                    ? 'timetableSetup.editor.wholeGroup'
                                    : 'common.wholeClass',
                            ),
                        },
                        ...students.map(({ id, fullName }) => ({
                            value: id,
                            label: fullName,
                            description: t('timetableSetup.editor.individual'),
                        })),
                    ]}
                />
            </FieldPair>
            {slot ? (
                <FieldPair>
                    <SelectField
                        control={control}
                        name="weekday"
                        label={t('common.day')}
                        options={listWeekdayOptions(SCHOOL_WEEKDAYS, language)}
                    />
                    <SelectField
                        control={control}
                        name="lessonNo"
                        label={t('common.lesson')}
                        options={LESSON_NUMBERS.map((value) => ({
                            value,
                            label: t('timetable.lessonNo', { lessonNo: value }),
                        }))}
                    />
                </FieldPair>
            ) : null}
        </FormSheet>
    );
}

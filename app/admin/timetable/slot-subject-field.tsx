import type { Subject, TimetableSlot, TimetableSlotInput } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import ChipGroup from '@/components/forms/ChipGroup';
import FieldFrame from '@/components/forms/FieldFrame';
import PickerBox from '@/components/forms/PickerBox';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';

type Props = {
    form: UseFormReturn<TimetableSlotInput, unknown, TimetableSlotInput>;
    subjects: Subject[];
    slots: TimetableSlot[];
};

/** Picking a subject also fills in the room of its other lessons, unless a room was typed. */
export default function SlotSubjectField({ form, subjects, slots }: Props): ReactNode {
    const { t } = useI18n();
    const { field, fieldState } = useController({ control: form.control, name: 'subjectId' });
    const [isExpanded, setIsExpanded] = useState(!field.value);

    function formatSubject(subject: Subject): string {
        const isNameShared = subjects.some(
            ({ id, name }) => id !== subject.id && name === subject.name,
        );
        return joinDetails(subject.name, isNameShared && subject.teacherName);
    }

    function findUsualRoom(subjectId: string): string {
        return slots.find((slot) => slot.subjectId === subjectId && slot.room)?.room ?? '';
    }

    function selectSubject(subjectId: string): void {
        setIsExpanded(false);
        if (subjectId === field.value) return;
        const room = form.getValues('room');
        if (!room || room === findUsualRoom(field.value))
            form.setValue('room', findUsualRoom(subjectId));
        form.setValue('studentId', null);
        field.onChange(subjectId);
    }

    const subject = subjects.find(({ id }) => id === field.value);
    return (
        <FieldFrame label={t('common.subject')} error={fieldState.error?.message}>
            {isExpanded ? (
                <ChipGroup
                    label={t('common.subject')}
                    options={subjects.map((option) => ({
                        value: option.id,
                        label: formatSubject(option),
                    }))}
                    value={field.value}
                    onChange={selectSubject}
                />
            ) : (
                <PickerBox
                    label={t('common.subject')}
                    valueLabel={joinDetails(subject?.name, subject?.teacherName)}
                    icon="chevron-down"
                    onPress={() => setIsExpanded(true)}
                />
            )}
        </FieldFrame>
    );
}

import { formatSurnameFirst, toggleItem, type Student } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useI18n } from '@/src/i18n/context';
import FieldFrame from '../forms/FieldFrame';
import type { FieldProps } from '../forms/fieldProps';
import CheckRow from '../ui/CheckRow';

type Props<Values extends FieldValues, Output> = Omit<FieldProps<Values, Output>, 'label'> & {
    students: Student[];
};

/** The field's value is the ids of the checked students. */
export default function RosterField<Values extends FieldValues, Output>({
    control,
    name,
    students,
}: Props<Values, Output>): ReactNode {
    const { t } = useI18n();
    const { field, fieldState } = useController({ control, name });
    const checkedIds: string[] = field.value;

    return (
        <FieldFrame
            label={t('setup.subjects.members', { total: checkedIds.length })}
            hint={students.length === 0 ? t('setup.students.empty') : undefined}
            error={fieldState.error?.message}
        >
            {students.map((student) => (
                <CheckRow
                    key={student.id}
                    title={formatSurnameFirst(student)}
                    checked={checkedIds.includes(student.id)}
                    onPress={() => field.onChange(toggleItem(checkedIds, student.id))}
                />
            ))}
        </FieldFrame>
    );
}

import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import SwitchRow from '@/components/ui/SwitchRow';
import type { FieldProps } from './fieldProps';

export default function SwitchField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
}: FieldProps<Values, Output>): ReactNode {
    const { field } = useController({ control, name });
    return (
        <SwitchRow
            title={label}
            subtitle={hint}
            value={Boolean(field.value)}
            onChange={field.onChange}
        />
    );
}

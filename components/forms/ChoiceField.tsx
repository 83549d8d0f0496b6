import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '@/components/ui/option';
import ChipGroup from './ChipGroup';
import FieldFrame from './FieldFrame';
import type { FieldProps } from './fieldProps';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
    options: readonly Option<string | number | boolean | null>[];
};

/** One of a few options, all visible as chips. */
export default function ChoiceField<Values extends FieldValues, Output>({
    control,
    name,
    hint,
    ...props
}: Props<Values, Output>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    return (
        <FieldFrame label={props.label} hint={hint} error={fieldState.error?.message}>
            <ChipGroup {...props} value={field.value} onChange={field.onChange} />
        </FieldFrame>
    );
}

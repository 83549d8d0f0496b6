import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import DateTimeBox from './DateTimeBox';
import type { DateTimeBoxProps } from './dateTimeBoxProps';
import FieldFrame from './FieldFrame';
import type { FieldProps } from './fieldProps';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
    Pick<DateTimeBoxProps, 'mode' | 'minDate' | 'maxDate'>;

export default function DateTimeField<Values extends FieldValues, Output>({
    control,
    name,
    hint,
    ...props
}: Props<Values, Output>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    return (
        <FieldFrame label={props.label} hint={hint} error={fieldState.error?.message}>
            <DateTimeBox
                {...props}
                value={field.value}
                onChange={field.onChange}
                invalid={fieldState.invalid}
            />
        </FieldFrame>
    );
}

import { use, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { EnterKeyContext } from './enterKeyContext';
import FieldFrame from './FieldFrame';
import type { FieldProps } from './fieldProps';
import TextBox, { type TextBoxProps } from './TextBox';

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
    TextBoxProps;

export default function TextField<Values extends FieldValues, Output>({
    control,
    name,
    hint,
    ...props
}: TextFieldProps<Values, Output>): ReactNode {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    const handleEnterKey = use(EnterKeyContext);
    return (
        <FieldFrame label={props.label} hint={hint} error={error?.message}>
            <TextBox
                onSubmitEditing={props.multiline ? undefined : handleEnterKey}
                {...props}
                ref={ref}
                value={value ?? ''}
                onChangeText={onChange}
                onBlur={onBlur}
                error={Boolean(error)}
            />
        </FieldFrame>
    );
}

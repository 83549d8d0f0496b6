import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import TextField, { type TextFieldProps } from '../forms/TextField';

export default function CodeField<Values extends FieldValues, Output>(
    props: TextFieldProps<Values, Output>,
): ReactNode {
    return (
        <TextField
            placeholder="XXXX-XXXX"
            autoCapitalize="characters"
            autoComplete="one-time-code"
            autoCorrect={false}
            spellCheck={false}
            {...props}
        />
    );
}

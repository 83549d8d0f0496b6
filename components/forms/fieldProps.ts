import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** What every form-bound field takes. */
export type FieldProps<Values extends FieldValues, Output> = {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    label: string;
    hint?: string;
};

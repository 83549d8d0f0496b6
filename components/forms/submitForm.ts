import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { convertToApiError } from '@/src/services/apiError';

/** Validates and submits `form`. A refusal becomes an error on its field, or on the form. */
export function submitForm<Values extends FieldValues, Output>(
    form: UseFormReturn<Values, unknown, Output>,
    onSubmit: (values: Output) => unknown,
): Promise<unknown> {
    return form.handleSubmit(async (values) => {
        try {
            await onSubmit(values);
        } catch (error) {
            const { field, message } = convertToApiError(error);
            const isFormField = field !== undefined && field.split('.')[0] in form.getValues();
            form.setError(isFormField ? (field as FieldPath<Values>) : 'root', { message });
        }
    })();
}

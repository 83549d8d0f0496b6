import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldError, type FieldValues } from 'react-hook-form';
import Banner from '@/components/ui/Banner';

type Props<Values extends FieldValues, Output> = { control: Control<Values, unknown, Output> };

/** Shows the error that no field shows: one on the form, or on a value without a mounted field. */
export default function FormError<Values extends FieldValues, Output>({
    control,
}: Props<Values, Output>): ReactNode {
    // react-hook-form mutates its errors object, so a memoised result would go stale.
    'use no memo';
    const errors = Object.values(useFormState({ control }).errors) as FieldError[];
    const message = errors.find((error) => error.message && !error.ref)?.message;
    return message ? <Banner tone="danger" icon="alert-circle-outline" message={message} /> : null;
}

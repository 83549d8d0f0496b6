import { toNestErrors } from '@hookform/resolvers';
import { convertIssueToRefusal } from '@zvono/contract';
import {
    useForm,
    type DefaultValues,
    type FieldError,
    type FieldValues,
    type Resolver,
    type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { getLanguage } from '@/src/i18n';

/** Words each issue exactly as the server words its refusal. */
function createResolver<Input extends FieldValues, Output>(
    schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
    return (values, _context, options) => {
        const result = schema.safeParse(values, { reportInput: true });
        if (result.success) return { values: result.data, errors: {} };
        const errors: Record<string, FieldError> = {};
        for (const issue of result.error.issues) {
            const {
                code,
                message,
                field = 'root',
            } = convertIssueToRefusal(issue).toBody(getLanguage());
            errors[field] ??= { type: code, message };
        }
        return { values: {}, errors: toNestErrors(errors, options) };
    };
}

/** A form checked by a contract schema. Read its state with useWatch and useFormState, which the React Compiler tracks. */
export function useSchemaForm<Input extends FieldValues, Output>(
    schema: z.ZodType<Output, Input>,
    defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
    return useForm<Input, unknown, Output>({ resolver: createResolver(schema), defaultValues });
}

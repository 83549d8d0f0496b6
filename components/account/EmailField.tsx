import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useI18n } from '@/src/i18n/context';
import TextField, { type TextFieldProps } from '../forms/TextField';

export default function EmailField<Values extends FieldValues, Output>(
    props: Omit<TextFieldProps<Values, Output>, 'label'>,
): ReactNode {
    const { t } = useI18n();
    return (
        <TextField
            label={t('account.email')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            {...props}
        />
    );
}

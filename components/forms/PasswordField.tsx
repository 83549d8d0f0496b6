import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import RoundButton from '@/components/ui/RoundButton';
import { useI18n } from '@/src/i18n/context';
import TextField, { type TextFieldProps } from './TextField';

export default function PasswordField<Values extends FieldValues, Output>(
    props: TextFieldProps<Values, Output>,
): ReactNode {
    const { t } = useI18n();
    const [isVisible, setIsVisible] = useState(false);
    const toggle = (
        <RoundButton
            variant="plain"
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsVisible(!isVisible)}
        />
    );
    return (
        <TextField
            {...props}
            secureTextEntry={!isVisible}
            autoCapitalize="none"
            autoCorrect={false}
            action={toggle}
        />
    );
}

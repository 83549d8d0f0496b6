import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import RoundButton from '@/components/ui/RoundButton';
import TextField, { type TextFieldProps } from './TextField';

export default function PasswordField<Values extends FieldValues, Output>(
    props: TextFieldProps<Values, Output>,
): ReactNode {
    const { t } = useTranslation();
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

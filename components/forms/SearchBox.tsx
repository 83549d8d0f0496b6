import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import RoundButton from '@/components/ui/RoundButton';
import { useFontScale } from '@/src/theme';
import TextBox from './TextBox';

type Props = { value: string; onChange: (value: string) => void; placeholder?: string };

export default function SearchBox({ value, onChange, placeholder }: Props): ReactNode {
    const { t } = useTranslation();
    // A placeholder cannot wrap, so large text gets the short one.
    const hasLargeText = useFontScale() > 1;
    return (
        <TextBox
            role="searchbox"
            label={t('common.search')}
            placeholder={placeholder && !hasLargeText ? placeholder : t('common.search')}
            icon="magnify"
            value={value}
            onChangeText={onChange}
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
            action={
                value ? (
                    <RoundButton
                        variant="plain"
                        icon="close"
                        label={t('common.clear')}
                        onPress={() => onChange('')}
                    />
                ) : null
            }
        />
    );
}

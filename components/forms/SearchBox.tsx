import type { ReactNode } from 'react';
import RoundButton from '@/components/ui/RoundButton';
import { useI18n } from '@/src/i18n/context';
import { useFontScale } from '@/src/theme';
import TextBox from './TextBox';

type Props = { value: string; onChange: (value: string) => void; placeholder?: string };

export default function SearchBox({ value, onChange, placeholder }: Props): ReactNode {
    const { t } = useI18n();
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

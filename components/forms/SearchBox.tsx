import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import RoundButton from '@/components/ui/RoundButton';
import TextBox from './TextBox';

type Props = { value: string; onChange: (value: string) => void; placeholder?: string };

export default function SearchBox({ value, onChange, placeholder }: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <TextBox
            role="searchbox"
            label={t('common.search')}
            placeholder={placeholder ?? t('common.search')}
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

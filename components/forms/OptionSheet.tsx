import { matchesSearch } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Sheet from '@/components/layout/Sheet';
import AppText from '@/components/ui/AppText';
import CheckRow from '@/components/ui/CheckRow';
import type { Option } from '@/components/ui/option';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import SearchBox from './SearchBox';

const MIN_SEARCHABLE_OPTIONS = 10;
const MAX_VISIBLE_OPTIONS = 60;

type Props<Value> = {
    title: string;
    options: readonly Option<Value>[];
    value?: Value;
    onSelect: (value: Value) => void;
    onClose: () => void;
};

export default function OptionSheet<Value>({
    title,
    options,
    value,
    onSelect,
    onClose,
}: Props<Value>): ReactNode {
    const { t } = useI18n();
    const [search, setSearch] = useState('');
    const matches = options.filter(({ label, description }) =>
        matchesSearch(joinDetails(label, description), search),
    );

    function selectOption(option: Option<Value>): void {
        onClose();
        onSelect(option.value);
    }

    return (
        <Sheet title={title} onClose={onClose}>
            {options.length >= MIN_SEARCHABLE_OPTIONS ? (
                <SearchBox value={search} onChange={setSearch} />
            ) : null}
            <View role="radiogroup">
                {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
                    <CheckRow
                        key={String(option.value)}
                        role="radio"
                        title={option.label}
                        subtitle={option.description}
                        checked={option.value === value}
                        onPress={() => selectOption(option)}
                    />
                ))}
            </View>
            {matches.length > MAX_VISIBLE_OPTIONS ? (
                <AppText color="muted">{t('common.moreOptions')}</AppText>
            ) : null}
            {matches.length === 0 ? (
                <AppText color="muted">
                    {t(search ? 'common.noResults' : 'common.noOptions')}
                </AppText>
            ) : null}
        </Sheet>
    );
}

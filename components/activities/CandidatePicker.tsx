import {
    compareNames,
    groupBy,
    matchesSearch,
    toggleItem,
    type ActivityStudent,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import SearchBox from '../forms/SearchBox';
import SelectChip from '../forms/SelectChip';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import CheckRow from '../ui/CheckRow';

const MAX_VISIBLE_CANDIDATES = 60;

type Props = {
    candidates: ActivityStudent[];
    formerStudentIds: string[];
    selectedIds: string[];
    onChange: (selectedIds: string[]) => void;
};

export default function CandidatePicker({
    candidates,
    formerStudentIds,
    selectedIds,
    onChange,
}: Props): ReactNode {
    const { t } = useI18n();
    const allClassesLabel = t('common.allClasses');
    const [search, setSearch] = useState('');
    const [groupLabel, setGroupLabel] = useState<string>(allClassesLabel);

    const classGroups = [...groupBy(candidates, ({ className }) => className)].sort(
        ([first], [second]) => compareNames(first, second),
    );
    const groups = new Map<string, ActivityStudent[]>([
        [allClassesLabel, candidates],
        [
            t('activities.formerMembers'),
            candidates.filter(({ id }) => formerStudentIds.includes(id)),
        ],
        ...classGroups,
    ]);
    const matches = (groups.get(groupLabel) ?? []).filter(({ fullName }) =>
        matchesSearch(fullName, search),
    );

    function selectMatches(): void {
        onChange([...new Set([...selectedIds, ...matches.map(({ id }) => id)])]);
    }

    return (
        <>
            <SearchBox value={search} onChange={setSearch} />
            <Row wrap spread>
                <SelectChip
                    label={t('common.class')}
                    options={[...groups.keys()].map((label) => ({ value: label, label }))}
                    value={groupLabel}
                    onChange={setGroupLabel}
                />
                {groupLabel === allClassesLabel ? null : (
                    <Button
                        variant="text"
                        label={t('activities.selectAll')}
                        onPress={selectMatches}
                    />
                )}
            </Row>
            <Column>
                {matches.slice(0, MAX_VISIBLE_CANDIDATES).map(({ id, fullName, className }) => (
                    <CheckRow
                        key={id}
                        title={fullName}
                        subtitle={className}
                        checked={selectedIds.includes(id)}
                        onPress={() => onChange(toggleItem(selectedIds, id))}
                    />
                ))}
            </Column>
            {matches.length > MAX_VISIBLE_CANDIDATES ? (
                <AppText color="muted">{t('common.moreOptions')}</AppText>
            ) : null}
            {matches.length === 0 ? <AppText color="muted">{t('common.noResults')}</AppText> : null}
        </>
    );
}

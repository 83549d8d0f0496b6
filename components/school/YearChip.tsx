import type { SchoolYear } from '@zvono/contract';
import type { ReactNode } from 'react';
import SelectChip from '@/components/forms/SelectChip';
import { useI18n } from '@/src/i18n/context';

type Props = {
    years: SchoolYear[];
    yearId: string | undefined;
    onChange: (yearId: string) => void;
};

/** Renders nothing when there is only one year to choose. */
export default function YearChip({ years, yearId, onChange }: Props): ReactNode {
    const { t } = useI18n();
    if (years.length < 2) return null;
    return (
        <SelectChip
            icon="calendar-range"
            label={t('common.schoolYear')}
            options={years.map(({ id, label }) => ({ value: id, label }))}
            value={yearId}
            onChange={onChange}
        />
    );
}

import type { SchoolYearInput } from '@zvono/contract';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import DateTimeField from '@/components/forms/DateTimeField';
import TextField from '@/components/forms/TextField';
import { useI18n } from '@/src/i18n/context';

const DATE_FIELDS = ['startDate', 'termSplit', 'endDate'] as const;

type Props = { control: Control<SchoolYearInput> };

export default function YearFields({ control }: Props): ReactNode {
    const { t } = useI18n();
    return (
        <>
            <TextField control={control} name="label" label={t('setup.years.label')} />
            {DATE_FIELDS.map((name) => (
                <DateTimeField
                    key={name}
                    control={control}
                    name={name}
                    mode="date"
                    label={t(`setup.years.${name}`)}
                    hint={name === 'endDate' ? t('setup.years.endDateHint') : undefined}
                />
            ))}
        </>
    );
}

import { nextYearSchema, type NextYear } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimeField from '@/components/forms/DateTimeField';
import FormSheet from '@/components/forms/FormSheet';
import TextField from '@/components/forms/TextField';
import { useSchemaForm } from '@/hooks/use-schema-form';

const DATE_FIELDS = ['startDate', 'termSplit', 'endDate'] as const;

type Props = { year: NextYear; onSubmit: (year: NextYear) => void; onClose: () => void };

export default function NextYearForm({ year, onSubmit, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const form = useSchemaForm(nextYearSchema, year);
    return (
        <FormSheet
            title={t('rollover.title')}
            form={form}
            submitLabel={t('common.done')}
            successMessage={t('rollover.planUpdated')}
            onSubmit={onSubmit}
            onClose={onClose}
        >
            <TextField control={form.control} name="label" label={t('rollover.fields.label')} />
            {DATE_FIELDS.map((name) => (
                <DateTimeField
                    key={name}
                    control={form.control}
                    name={name}
                    mode="date"
                    label={t(`rollover.fields.${name}`)}
                />
            ))}
        </FormSheet>
    );
}

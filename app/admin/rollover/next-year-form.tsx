import { schoolYearSchema, type NextYear } from '@zvono/contract';
import type { ReactNode } from 'react';
import FormSheet from '@/components/forms/FormSheet';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import YearFields from '../years/year-fields';

type Props = { year: NextYear; onSubmit: (year: NextYear) => void; onClose: () => void };

export default function NextYearForm({ year, onSubmit, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const form = useSchemaForm(schoolYearSchema, year);
    return (
        <FormSheet
            title={t('rollover.title')}
            form={form}
            submitLabel={t('common.done')}
            successMessage={t('rollover.planUpdated')}
            onSubmit={onSubmit}
            onClose={onClose}
        >
            <YearFields control={form.control} />
        </FormSheet>
    );
}

import {
    schoolYearSchema,
    suggestFirstYear,
    suggestNextYear,
    type SchoolYear,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import FormSheet from '@/components/forms/FormSheet';
import { useToday } from '@/hooks/use-clock';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useYears } from '@/hooks/use-school';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { yearsApi } from '@/src/services/schoolApi';
import YearFields from './year-fields';

type Props = { year?: SchoolYear; onClose: () => void };

export default function YearForm({ year, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const { schoolId } = useMembership();
    const today = useToday();
    const latestYear = useYears().data?.at(0);
    const suggestedYear = latestYear ? suggestNextYear(latestYear) : suggestFirstYear(today);
    const { saveRow, deleteRow } = useRowActions(yearsApi, year?.id);
    const form = useSchemaForm(schoolYearSchema, year ?? { ...suggestedYear, schoolId });
    return (
        <FormSheet
            title={t(year ? 'setup.years.edit' : 'setup.years.add')}
            form={form}
            onSubmit={saveRow}
            onDelete={deleteRow}
            onClose={onClose}
        >
            <YearFields control={form.control} />
        </FormSheet>
    );
}

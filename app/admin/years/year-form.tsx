import { schoolYearSchema, suggestSchoolYear, type SchoolYear } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimeField from '@/components/forms/DateTimeField';
import FormSheet from '@/components/forms/FormSheet';
import TextField from '@/components/forms/TextField';
import { useToday } from '@/hooks/use-clock';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useYears } from '@/hooks/use-school';
import { useMembership } from '@/hooks/use-session';
import { yearsApi } from '@/src/services/schoolApi';

const RESOURCES = ['school-years'];

type Props = { year?: SchoolYear; onClose: () => void };

export default function YearForm({ year, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const { schoolId } = useMembership();
    const suggestedYear = suggestSchoolYear(useYears().data ?? [], useToday());
    const createYear = useSave(yearsApi.create, RESOURCES);
    const updateYear = useSave(yearsApi.update, RESOURCES);
    const deleteYear = useSave(yearsApi.remove, RESOURCES);
    const form = useSchemaForm(schoolYearSchema, year ?? { ...suggestedYear, schoolId });
    const { control } = form;
    return (
        <FormSheet
            title={t(year ? 'setup.years.edit' : 'setup.years.add')}
            form={form}
            onSubmit={(values) =>
                year ? updateYear({ ...values, id: year.id }) : createYear(values)
            }
            onDelete={year && (() => deleteYear(year.id))}
            onClose={onClose}
        >
            <TextField control={control} name="label" label={t('setup.years.label')} />
            <DateTimeField
                control={control}
                name="startDate"
                mode="date"
                label={t('setup.years.startDate')}
            />
            <DateTimeField
                control={control}
                name="termSplit"
                mode="date"
                label={t('setup.years.termSplit')}
            />
            <DateTimeField
                control={control}
                name="endDate"
                mode="date"
                label={t('setup.years.endDate')}
                hint={t('setup.years.endDateHint')}
            />
        </FormSheet>
    );
}

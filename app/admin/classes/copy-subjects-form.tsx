import { subjectCopySchema, type SchoolClass } from '@zvono/contract';
import type { ReactNode } from 'react';
import FormSheet from '@/components/forms/FormSheet';
import SelectField from '@/components/forms/SelectField';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { copySubjects } from '@/src/services/schoolApi';
import { useClassOptions } from './use-options';

type Props = { schoolClass: SchoolClass; onClose: () => void };

export default function CopySubjectsForm({ schoolClass, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const options = useClassOptions(() => true).filter(({ value }) => value !== schoolClass.id);
    const saveCopies = useSave(copySubjects, ['subjects']);
    const form = useSchemaForm(subjectCopySchema, { classId: schoolClass.id });
    return (
        <FormSheet
            eyebrow={schoolClass.name}
            title={t('setup.subjects.copy')}
            submitLabel={t('setup.subjects.copySubmit')}
            form={form}
            onSubmit={saveCopies}
            onClose={onClose}
        >
            <SelectField
                control={form.control}
                name="sourceClassId"
                label={t('setup.subjects.copySource')}
                hint={t('setup.subjects.copyHint')}
                options={options}
            />
        </FormSheet>
    );
}

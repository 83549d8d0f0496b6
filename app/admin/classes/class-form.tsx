import { classSchema, type SchoolClass } from '@zvono/contract';
import type { ReactNode } from 'react';
import FormSheet from '@/components/forms/FormSheet';
import SelectField from '@/components/forms/SelectField';
import TextField from '@/components/forms/TextField';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { goBack } from '@/src/navigation/navigate';
import { classesApi } from '@/src/services/schoolApi';
import { useTeacherOptions } from './use-options';

type Props = { yearId: string; schoolClass?: SchoolClass; onClose: () => void };

export default function ClassForm({ yearId, schoolClass, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const teacherOptions = useTeacherOptions(
        t('setup.noClassTeacher'),
        schoolClass?.classTeacherId,
    );
    const { saveRow, deleteRow } = useRowActions(classesApi, schoolClass?.id);
    const form = useSchemaForm(
        classSchema,
        schoolClass ?? { yearId, name: '', classTeacherId: null },
    );
    return (
        <FormSheet
            title={t(schoolClass ? 'setup.classes.edit' : 'setup.classes.add')}
            form={form}
            onSubmit={saveRow}
            onDelete={deleteRow && (() => deleteRow().then(goBack))}
            onClose={onClose}
        >
            <TextField
                control={form.control}
                name="name"
                label={t('setup.classes.name')}
                hint={t('setup.classes.nameHint')}
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <SelectField
                control={form.control}
                name="classTeacherId"
                label={t('common.classTeacher')}
                options={teacherOptions}
            />
        </FormSheet>
    );
}

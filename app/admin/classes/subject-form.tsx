import { subjectSchema, type SchoolClass, type Student, type Subject } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import ChoiceField from '@/components/forms/ChoiceField';
import FormSheet from '@/components/forms/FormSheet';
import SelectField from '@/components/forms/SelectField';
import TextField from '@/components/forms/TextField';
import RosterField from '@/components/school/RosterField';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { subjectsApi } from '@/src/services/schoolApi';
import { useTeacherOptions } from './use-options';

type Props = {
    schoolClass: SchoolClass;
    subject?: Subject;
    students: Student[];
    onClose: () => void;
};

export default function SubjectForm({ schoolClass, subject, students, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const teacherOptions = useTeacherOptions(t('common.noTeacher'), subject?.teacherId);
    const { saveRow, deleteRow } = useRowActions(subjectsApi, subject?.id);
    const form = useSchemaForm(
        subjectSchema,
        subject ?? {
            classId: schoolClass.id,
            name: '',
            teacherId: null,
            wholeClass: true,
            studentIds: [],
        },
    );
    const { control } = form;
    const isWholeClass = useWatch({ control, name: 'wholeClass' });
    return (
        <FormSheet
            eyebrow={schoolClass.name}
            title={t(subject ? 'setup.subjects.edit' : 'setup.subjects.add')}
            form={form}
            onSubmit={saveRow}
            onDelete={deleteRow}
            onClose={onClose}
        >
            <TextField control={control} name="name" label={t('setup.subjects.name')} />
            <SelectField
                control={control}
                name="teacherId"
                label={t('common.teacher')}
                options={teacherOptions}
            />
            <ChoiceField
                control={control}
                name="wholeClass"
                label={t('setup.subjects.roster')}
                options={[
                    { value: true, label: t('common.wholeClass') },
                    { value: false, label: t('setup.subjects.group') },
                ]}
            />
            {isWholeClass ? null : (
                <RosterField control={control} name="studentIds" students={students} />
            )}
        </FormSheet>
    );
}

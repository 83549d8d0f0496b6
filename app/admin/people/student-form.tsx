import { studentSchema, type Student, type StudentInput } from '@zvono/contract';
import type { ReactNode } from 'react';
import DateTimeField from '@/components/forms/DateTimeField';
import FormSheet from '@/components/forms/FormSheet';
import SelectField from '@/components/forms/SelectField';
import TextField from '@/components/forms/TextField';
import { useToday } from '@/hooks/use-clock';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { goBack } from '@/src/navigation/navigate';
import { studentsApi } from '@/src/services/schoolApi';
import { useClassOptions } from '../classes/use-options';

const RESOURCES = ['students'];

/** With `studentId` the form edits that student; otherwise it adds one. */
type Props = { studentId?: string; initialValues: Partial<StudentInput>; onClose: () => void };

export default function StudentForm({ studentId, initialValues, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const today = useToday();
    const classOptions = useClassOptions(({ isOpen }) => isOpen);
    const createStudent = useSave(studentsApi.create, RESOURCES);
    const updateStudent = useSave(studentsApi.update, RESOURCES);
    const deleteStudent = useSave(studentsApi.remove, RESOURCES);
    const form = useSchemaForm(studentSchema, initialValues);
    const { control } = form;

    function saveStudent({ classId, ...values }: StudentInput): Promise<Student> {
        return studentId
            ? updateStudent({ ...values, id: studentId })
            : createStudent({ ...values, classId });
    }

    return (
        <FormSheet
            title={t(studentId ? 'setup.students.edit' : 'setup.students.add')}
            form={form}
            onSubmit={saveStudent}
            onDelete={studentId ? () => deleteStudent(studentId).then(goBack) : undefined}
            onClose={onClose}
        >
            <TextField
                control={control}
                name="fullName"
                label={t('common.fullName')}
                autoCapitalize="words"
                autoCorrect={false}
            />
            <DateTimeField
                control={control}
                name="birthDate"
                mode="date"
                maxDate={today}
                label={t('common.birthDate')}
            />
            {studentId ? null : (
                <SelectField
                    control={control}
                    name="classId"
                    label={t('common.class')}
                    hint={classOptions.length === 0 ? t('setup.students.needsClass') : undefined}
                    options={classOptions}
                />
            )}
            <TextField
                control={control}
                name="studentNo"
                label={t('setup.students.studentNo')}
                autoCorrect={false}
            />
            <TextField control={control} name="programme" label={t('setup.students.programme')} />
            <TextField
                control={control}
                name="surname"
                label={t('setup.students.surname')}
                hint={t('setup.students.surnameHint')}
                autoCapitalize="words"
                autoCorrect={false}
            />
        </FormSheet>
    );
}

import { studentLeavingSchema, studentSchema, type StudentDetails } from '@zvono/contract';
import type { ReactNode } from 'react';
import DateTimeField from '@/components/forms/DateTimeField';
import FormSheet from '@/components/forms/FormSheet';
import SelectField from '@/components/forms/SelectField';
import Banner from '@/components/ui/Banner';
import { useToday } from '@/hooks/use-clock';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { recordStudentLeaving, studentsApi } from '@/src/services/schoolApi';
import { useClassOptions } from '../classes/use-options';

const RESOURCES = ['students', 'subjects'];

const moveSchema = studentSchema.pick({ classId: true });

type Props = { student: StudentDetails; onClose: () => void };

/** Moves a student within their year, or enrols a former student in any open year. */
export function MoveStudentForm({ student, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const yearId = student.enrolments.find(({ endDate }) => endDate === null)?.yearId;
    const options = useClassOptions((year) => year.isOpen && (!yearId || year.id === yearId));
    const updateStudent = useSave(studentsApi.update, RESOURCES);
    const form = useSchemaForm(moveSchema, {});
    return (
        <FormSheet
            eyebrow={student.fullName}
            title={t(student.classId ? 'setup.students.move' : 'setup.students.enrolAgain')}
            form={form}
            onSubmit={(values) => updateStudent({ ...values, id: student.id })}
            onClose={onClose}
        >
            <SelectField
                control={form.control}
                name="classId"
                label={t('common.class')}
                hint={t('setup.students.moveHint')}
                options={options.filter(({ value }) => value !== student.classId)}
            />
        </FormSheet>
    );
}

export function StudentLeavingForm({ student, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const today = useToday();
    const saveLeaving = useSave(recordStudentLeaving, RESOURCES);
    const form = useSchemaForm(studentLeavingSchema, { date: today });
    return (
        <FormSheet
            eyebrow={student.fullName}
            title={t('setup.students.leave')}
            form={form}
            onSubmit={(values) => saveLeaving({ ...values, id: student.id })}
            onClose={onClose}
        >
            <Banner tone="info" message={t('setup.students.leaveHint')} />
            <DateTimeField
                control={form.control}
                name="date"
                mode="date"
                maxDate={today}
                label={t('setup.students.leaveDate')}
            />
        </FormSheet>
    );
}

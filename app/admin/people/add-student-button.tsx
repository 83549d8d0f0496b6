import { suggestStudentNo, type StudentInput } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import Button from '@/components/ui/Button';
import { useCurrentClasses, useStudents } from '@/hooks/use-school';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import StudentForm from './student-form';

type Props = { classId?: string };

/** Opens the student form with the next free number and the programme of the class. */
export default function AddStudentButton({ classId }: Props): ReactNode {
    const { t } = useI18n();
    const students = useStudents({ schoolId: useMembership().schoolId }).data;
    const classes = useCurrentClasses().data;
    const [isFormOpen, setIsFormOpen] = useState(false);

    function buildInitialValues(): Partial<StudentInput> {
        const initialClassId = classId ?? (classes?.length === 1 ? classes[0].id : undefined);
        return {
            classId: initialClassId,
            fullName: '',
            surname: '',
            studentNo: suggestStudentNo(students?.map(({ studentNo }) => studentNo) ?? []),
            programme:
                students?.find((student) => student.classId === initialClassId)?.programme ?? '',
        };
    }

    return (
        <>
            <Button
                icon="plus"
                label={t('setup.students.add')}
                disabled={!students}
                onPress={() => setIsFormOpen(true)}
            />
            {isFormOpen ? (
                <StudentForm
                    initialValues={buildInitialValues()}
                    onClose={() => setIsFormOpen(false)}
                />
            ) : null}
        </>
    );
}

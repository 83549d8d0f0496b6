import {
    formatMemberDates,
    getDefaultSurname,
    type StudentDetails,
    type StudentEnrolment,
    type StudentInput,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import SplitColumns from '@/components/layout/SplitColumns';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import PersonCard from '@/components/ui/PersonCard';
import Pill from '@/components/ui/Pill';
import RoundButton from '@/components/ui/RoundButton';
import Section from '@/components/ui/Section';
import { useInvitees } from '@/hooks/use-invites';
import { useStudentDetails } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { openScreen, useScreenParams } from '@/src/navigation/navigate';
import { joinDetails } from '@/src/utils/text';
import Page from '../../shell/page';
import PersonAccess from '../invites/person-access';
import { MoveStudentForm, StudentLeavingForm } from './enrolment-forms';
import StudentForm from './student-form';

type FormName = 'edit' | 'move' | 'leave';
type ProfileProps = { student: StudentDetails; onOpenForm: (form: FormName) => void };

/** The surname field starts empty when it is the default, so that it follows a corrected name. */
function buildFormValues(student: StudentDetails): Partial<StudentInput> {
    const hasDefaultSurname = student.surname === getDefaultSurname(student.fullName);
    return {
        ...student,
        classId: student.enrolments.at(0)?.classId,
        surname: hasDefaultSurname ? '' : student.surname,
    };
}

function EnrolmentRow({ enrolment }: { enrolment: StudentEnrolment }): ReactNode {
    const { t, language } = useI18n();
    const { classId, className, yearLabel, endReason } = enrolment;
    return (
        <ListRow
            title={joinDetails(className, yearLabel)}
            subtitle={formatMemberDates(enrolment, language)}
            trailing={
                <Pill
                    tone={endReason ? 'neutral' : 'success'}
                    label={t(`setup.students.endReasons.${endReason ?? 'current'}`)}
                />
            }
            onPress={() => openScreen('ClassDetail', { classId })}
        />
    );
}

function StudentSummary({ student, onOpenForm }: ProfileProps): ReactNode {
    const { t, formatDate } = useI18n();
    const facts = [
        { label: t('setup.students.studentNo'), value: student.studentNo },
        { label: t('common.birthDate'), value: formatDate(student.birthDate, 'long') },
        { label: t('setup.students.programme'), value: student.programme },
    ];
    return (
        <>
            <PersonCard
                label={student.className ?? t('setup.students.notEnrolled')}
                name={student.fullName}
                facts={facts}
            />
            <ListCard>
                <ListRow
                    leading={<IconWell icon="card-account-details-outline" />}
                    title={t('recordBook.title')}
                    subtitle={t('setup.students.recordBookHint')}
                    onPress={() => openScreen('StudentRecordBook', { studentId: student.id })}
                />
                <ListRow
                    leading={<IconWell icon="swap-horizontal" />}
                    title={t(student.classId ? 'setup.students.move' : 'setup.students.enrolAgain')}
                    onPress={() => onOpenForm('move')}
                />
                {student.classId ? (
                    <ListRow
                        leading={<IconWell icon="exit-to-app" tone="danger" />}
                        title={t('setup.students.leave')}
                        onPress={() => onOpenForm('leave')}
                    />
                ) : null}
            </ListCard>
        </>
    );
}

export default function StudentDetailScreen(): ReactNode {
    const { t } = useI18n();
    const { studentId } = useScreenParams<'StudentDetail'>();
    const query = useStudentDetails(studentId);
    const accessQuery = useInvitees({ studentId });
    const [openForm, setOpenForm] = useState<FormName>();
    const closeForm = (): void => setOpenForm(undefined);

    return (
        <Page
            wide
            title={t('common.student')}
            action={
                query.data ? (
                    <RoundButton
                        icon="pencil-outline"
                        label={t('setup.students.edit')}
                        onPress={() => setOpenForm('edit')}
                    />
                ) : null
            }
        >
            <QueryView query={query}>
                {(student) => (
                    <>
                        <SplitColumns
                            first={<StudentSummary student={student} onOpenForm={setOpenForm} />}
                            second={
                                <>
                                    <PersonAccess query={accessQuery} />
                                    <Section title={t('setup.students.history')}>
                                        <ListCard>
                                            {student.enrolments.map((enrolment) => (
                                                <EnrolmentRow
                                                    key={enrolment.id}
                                                    enrolment={enrolment}
                                                />
                                            ))}
                                        </ListCard>
                                    </Section>
                                </>
                            }
                        />
                        {openForm === 'edit' ? (
                            <StudentForm
                                studentId={studentId}
                                initialValues={buildFormValues(student)}
                                onClose={closeForm}
                            />
                        ) : null}
                        {openForm === 'move' ? (
                            <MoveStudentForm student={student} onClose={closeForm} />
                        ) : null}
                        {openForm === 'leave' ? (
                            <StudentLeavingForm student={student} onClose={closeForm} />
                        ) : null}
                    </>
                )}
            </QueryView>
        </Page>
    );
}

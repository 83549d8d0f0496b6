import type { SchoolClass, Student, Subject } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import ButtonRow from '@/components/layout/ButtonRow';
import RecordCard from '@/components/layout/RecordCard';
import type { RecordView } from '@/components/layout/RecordRow';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import IconWell from '@/components/ui/IconWell';
import Pill from '@/components/ui/Pill';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import ImportButton from '../imports/import-button';
import AddStudentButton from '../people/add-student-button';
import { useStudentView } from '../people/use-student-view';
import CopySubjectsForm from './copy-subjects-form';
import SubjectForm from './subject-form';

const INITIAL_ROW_COUNT = 5;

type ClassPanelProps = {
    schoolClass: SchoolClass;
    subjects: Subject[];
    students: Student[];
    isEditable: boolean;
};
type ActionsProps = Pick<ClassPanelProps, 'schoolClass' | 'students'>;

export function ClassSubjectsPanel({
    schoolClass,
    subjects,
    students,
    isEditable,
}: ClassPanelProps): ReactNode {
    const { t } = useI18n();
    const [editedSubject, setEditedSubject] = useState<Subject>();
    const noTeacherPill = <Pill tone="danger" label={t('common.noTeacher')} />;

    function formatRoster({ wholeClass, studentIds }: Subject): string {
        return wholeClass
            ? t('common.wholeClass')
            : t('setup.subjects.groupSize', { total: studentIds.length });
    }

    const view: RecordView<Subject> = {
        columns: [
            { title: t('common.subject'), renderCell: (subject) => subject.name },
            {
                title: t('common.teacher'),
                renderCell: (subject) => subject.teacherName ?? noTeacherPill,
            },
            { title: t('setup.subjects.roster'), renderCell: formatRoster },
        ],
        describeItem: (subject) => ({
            title: subject.name,
            subtitle: joinDetails(subject.teacherName, formatRoster(subject)),
            leading: (
                <IconWell
                    icon={subject.wholeClass ? 'book-open-variant' : 'account-multiple-outline'}
                />
            ),
            trailing: subject.teacherId ? null : noTeacherPill,
        }),
        onPress: isEditable ? setEditedSubject : undefined,
    };

    return (
        <>
            <RecordCard
                view={view}
                items={subjects}
                initialRowCount={INITIAL_ROW_COUNT}
                empty={
                    <EmptyState
                        icon="book-open-variant"
                        title={t('setup.subjects.empty')}
                        message={isEditable ? t('setup.subjects.emptyHint') : undefined}
                    />
                }
            />
            {editedSubject ? (
                <SubjectForm
                    schoolClass={schoolClass}
                    subject={editedSubject}
                    students={students}
                    onClose={() => setEditedSubject(undefined)}
                />
            ) : null}
        </>
    );
}

export function ClassSubjectActions({ schoolClass, students }: ActionsProps): ReactNode {
    const { t } = useI18n();
    const [formName, setFormName] = useState<'add' | 'copy'>();
    const closeForm = (): void => setFormName(undefined);
    return (
        <>
            <ButtonRow
                secondary={
                    <Button
                        variant="secondary"
                        label={t('setup.subjects.copySubmit')}
                        onPress={() => setFormName('copy')}
                    />
                }
                primary={
                    <Button
                        icon="plus"
                        label={t('setup.subjects.add')}
                        onPress={() => setFormName('add')}
                    />
                }
            />
            {formName === 'add' ? (
                <SubjectForm schoolClass={schoolClass} students={students} onClose={closeForm} />
            ) : null}
            {formName === 'copy' ? (
                <CopySubjectsForm schoolClass={schoolClass} onClose={closeForm} />
            ) : null}
        </>
    );
}

export function ClassStudentActions({ schoolClass }: ActionsProps): ReactNode {
    return (
        <ButtonRow
            secondary={<ImportButton kind="students" yearId={schoolClass.yearId} />}
            primary={<AddStudentButton classId={schoolClass.id} />}
        />
    );
}

export function ClassStudentsPanel({ students, isEditable }: ClassPanelProps): ReactNode {
    const { t } = useI18n();
    const view = useStudentView();

    return (
        <RecordCard
            view={view}
            items={students}
            initialRowCount={INITIAL_ROW_COUNT}
            empty={
                <EmptyState
                    icon="account-school-outline"
                    title={t('setup.students.empty')}
                    message={isEditable ? t('setup.students.emptyHint') : undefined}
                />
            }
        />
    );
}

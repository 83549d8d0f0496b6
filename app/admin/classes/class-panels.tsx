import type { SchoolClass, Student, Subject } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import RecordList from '@/components/layout/RecordList';
import type { RecordView } from '@/components/layout/RecordRow';
import Row from '@/components/layout/Row';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import IconWell from '@/components/ui/IconWell';
import Pill from '@/components/ui/Pill';
import { joinDetails } from '@/src/utils/text';
import ImportButton from '../imports/import-button';
import AddStudentButton from '../people/add-student-button';
import { useStudentView } from '../people/use-student-view';
import CopySubjectsForm from './copy-subjects-form';
import SubjectForm from './subject-form';

type ClassPanelProps = {
    schoolClass: SchoolClass;
    subjects: Subject[];
    students: Student[];
    isEditable: boolean;
    /** The class's card and tabs, followed by the panel's own buttons. */
    renderHeader: (actions: ReactNode) => ReactNode;
};

export function ClassSubjectsPanel({
    schoolClass,
    subjects,
    students,
    isEditable,
    renderHeader,
}: ClassPanelProps): ReactNode {
    const { t } = useTranslation();
    const [editor, setEditor] = useState<{ subject?: Subject }>();
    const [isCopyOpen, setIsCopyOpen] = useState(false);
    const noTeacherPill = <Pill tone="danger" label={t('setup.noTeacher')} />;

    function formatRoster({ wholeClass, studentIds }: Subject): string {
        return wholeClass
            ? t('setup.subjects.wholeClass')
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
        onPress: isEditable ? (subject) => setEditor({ subject }) : undefined,
    };
    const actions = (
        <Row wrap>
            <Button
                compact
                icon="plus"
                label={t('setup.subjects.add')}
                onPress={() => setEditor({})}
            />
            <Button
                compact
                variant="secondary"
                icon="content-copy"
                label={t('setup.subjects.copySubmit')}
                onPress={() => setIsCopyOpen(true)}
            />
        </Row>
    );

    return (
        <>
            <RecordList
                view={view}
                items={subjects}
                header={renderHeader(actions)}
                empty={
                    <EmptyState
                        icon="book-open-variant"
                        title={t('setup.subjects.empty')}
                        message={isEditable ? t('setup.subjects.emptyHint') : undefined}
                    />
                }
            />
            {editor ? (
                <SubjectForm
                    schoolClass={schoolClass}
                    subject={editor.subject}
                    students={students}
                    onClose={() => setEditor(undefined)}
                />
            ) : null}
            {isCopyOpen ? (
                <CopySubjectsForm schoolClass={schoolClass} onClose={() => setIsCopyOpen(false)} />
            ) : null}
        </>
    );
}

export function ClassStudentsPanel({
    schoolClass,
    students,
    isEditable,
    renderHeader,
}: ClassPanelProps): ReactNode {
    const { t } = useTranslation();
    const view = useStudentView();
    const actions = (
        <Row wrap>
            <AddStudentButton classId={schoolClass.id} />
            <ImportButton kind="students" yearId={schoolClass.yearId} />
        </Row>
    );
    return (
        <RecordList
            view={view}
            items={students}
            header={renderHeader(actions)}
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

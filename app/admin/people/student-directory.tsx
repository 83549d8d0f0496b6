import { matchesSearch, type Student } from '@zvono/contract';
import type { ReactElement, ReactNode } from 'react';
import SelectChip from '@/components/forms/SelectChip';
import QueryView from '@/components/layout/QueryView';
import RecordList from '@/components/layout/RecordList';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import EmptyState from '@/components/ui/EmptyState';
import { useStudents } from '@/hooks/use-school';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { mapQuery } from '@/src/utils/queryState';
import { useClassOptions } from '../classes/use-options';
import { useStudentView } from './use-student-view';

/** A class id, null for former students, or undefined for every class. */
export type ClassSelection = string | null | undefined;
type Props = {
    search: string;
    noResults: ReactElement;
    classId: ClassSelection;
    onClassChange: (classId: ClassSelection) => void;
};

/** With every class selected, former students are listed only as search results. */
function filterStudents(students: Student[], classId: ClassSelection, search: string): Student[] {
    return students.filter((student) => {
        const isInScope =
            classId === undefined
                ? student.classId !== null || search !== ''
                : student.classId === classId;
        return (
            isInScope &&
            (!search || matchesSearch(`${student.fullName} ${student.studentNo}`, search))
        );
    });
}

export default function StudentDirectory({
    search,
    noResults,
    classId,
    onClassChange,
}: Props): ReactNode {
    const { t } = useI18n();
    const view = useStudentView();
    const classOptions = useClassOptions(({ isOpen }) => isOpen);

    const query = mapQuery(useStudents({ schoolId: useMembership().schoolId }), (students) =>
        filterStudents(students, classId, search),
    );

    const header = (
        <Row wrap>
            <SelectChip
                label={t('common.class')}
                options={[
                    { value: undefined, label: t('common.allClasses') },
                    ...classOptions,
                    { value: null, label: t('setup.students.former') },
                ]}
                value={classId}
                onChange={onClassChange}
            />
            <AppText variant="caption" color="muted">
                {t('common.studentCount', { count: query.data?.length ?? 0 })}
            </AppText>
        </Row>
    );
    const noStudents = (
        <EmptyState
            icon="account-school-outline"
            title={t('setup.students.empty')}
            message={classId === null ? undefined : t('setup.students.emptyHint')}
        />
    );

    return (
        <QueryView query={query}>
            {(students) => (
                <RecordList
                    view={view}
                    items={students}
                    header={header}
                    empty={search ? noResults : noStudents}
                />
            )}
        </QueryView>
    );
}

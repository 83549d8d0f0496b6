import { useState, type ReactNode } from 'react';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams } from '@/src/navigation/navigate';
import Page from '../../shell/page';
import ManagedClassPage, { type ManagedClassProps } from '../managed-class-page';
import ClassTotals from './class-totals';
import PendingAbsences from './pending-absences';

function ClassAbsencesPage({ classId, schoolClass, classPicker }: ManagedClassProps): ReactNode {
    const { t } = useI18n();
    const isAdmin = useActiveStaff().role === 'admin';
    const { studentId } = useScreenParams<'ClassAbsences'>();
    const [tab, setTab] = useState<'pending' | 'students'>(isAdmin ? 'students' : 'pending');
    const toolbar = (
        <Row>
            {classPicker}
            <Column grow>
                <SegmentedControl
                    options={[
                        { value: 'pending', label: t('absences.totals.pending') },
                        { value: 'students', label: t('absences.review.students') },
                    ]}
                    value={tab}
                    onChange={setTab}
                />
            </Column>
        </Row>
    );
    return (
        <Page wide title={t('absences.title')} eyebrow={schoolClass?.name} toolbar={toolbar}>
            {tab === 'pending' ? (
                <PendingAbsences
                    classId={classId}
                    firstStudentId={studentId}
                    canDecide={!isAdmin}
                />
            ) : (
                <ClassTotals classId={classId} />
            )}
        </Page>
    );
}

export default function ClassAbsencesScreen(): ReactNode {
    const { t } = useI18n();
    return (
        <ManagedClassPage title={t('absences.title')}>
            {(props) => <ClassAbsencesPage {...props} />}
        </ManagedClassPage>
    );
}

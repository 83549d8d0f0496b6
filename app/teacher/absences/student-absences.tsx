import type { Absence, AbsenceStatus } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import ConfirmButton from '@/components/forms/ConfirmButton';
import QueryView from '@/components/layout/QueryView';
import { useAbsences, useAbsenceTotals, useDecideAbsences } from '@/hooks/use-absences';
import { useExcuses } from '@/hooks/use-excuses';
import { useCurrentYear } from '@/hooks/use-school';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams } from '@/src/navigation/navigate';
import { combineQueries } from '@/src/utils/queryState';
import { showSuccess } from '@/src/utils/toast';
import { useIsOffline } from '@/src/utils/useIsOffline';
import AbsenceHistory from '../../common/absences/absence-history';
import Page from '../../shell/page';
import DecisionButtons from './decision-buttons';

function RevertButton({ absences }: { absences: Absence[] }): ReactNode {
    const { t } = useI18n();
    const decideAbsences = useDecideAbsences();
    const isOffline = useIsOffline();

    async function revertAbsences(): Promise<void> {
        await decideAbsences({ ids: absences.map(({ id }) => id), status: 'pending' });
        showSuccess(t('absences.review.reverted'));
    }

    return (
        <ConfirmButton
            compact
            variant="secondary"
            destructive={false}
            icon="undo"
            label={t(absences.length > 1 ? 'absences.review.revertDay' : 'absences.review.revert')}
            title={t('absences.review.revertTitle')}
            message={t('absences.review.revertMessage')}
            disabled={isOffline}
            onConfirm={revertAbsences}
        />
    );
}

export default function StudentAbsencesScreen(): ReactNode {
    const { t } = useI18n();
    const isAdmin = useActiveStaff().role === 'admin';
    const { classId, studentId } = useScreenParams<'StudentAbsences'>();
    const query = combineQueries({
        absences: useAbsences({ classId, studentId }),
        students: useAbsenceTotals({ classId }),
        year: useCurrentYear(),
    });
    const excuses = useExcuses({ classId }).data ?? [];
    const [statusFilter, setStatusFilter] = useState<AbsenceStatus>();
    const studentName = query.data?.students.find(({ id }) => id === studentId)?.fullName ?? '';

    /** An admin reverts the decided absences; the class teacher decides the pending ones. */
    function renderAction(absences: Absence[]): ReactNode {
        if (isAdmin) {
            const decided = absences.filter(({ status }) => status !== 'pending');
            return decided.length > 0 ? <RevertButton absences={decided} /> : null;
        }
        const pending = absences.filter(({ status }) => status === 'pending');
        return pending.length > 0 ? (
            <DecisionButtons isSelection studentName={studentName} absences={pending} />
        ) : null;
    }

    return (
        <Page title={t('absences.title')} eyebrow={studentName}>
            <QueryView query={query}>
                {({ absences, year }) => (
                    <AbsenceHistory
                        absences={absences}
                        excuses={excuses}
                        year={year ?? undefined}
                        statusFilter={statusFilter}
                        onStatusFilterChange={setStatusFilter}
                        renderAction={renderAction}
                    />
                )}
            </QueryView>
        </Page>
    );
}

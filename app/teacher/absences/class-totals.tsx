import {
    ABSENCE_STATUSES,
    formatSurnameFirst,
    sumAbsenceTotals,
    type Period,
    type StudentAbsenceTotals,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ABSENCE_TONES } from '@/components/absences/absenceTones';
import TotalsRow from '@/components/absences/TotalsRow';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import PeriodControl from '@/components/school/PeriodControl';
import EmptyState from '@/components/ui/EmptyState';
import SplitListCard from '@/components/ui/SplitListCard';
import StatTile from '@/components/ui/StatTile';
import { useAbsenceTotals } from '@/hooks/use-absences';
import { openScreen } from '@/src/navigation/navigate';

type Props = { classId: string };

export default function ClassTotals({ classId }: Props): ReactNode {
    const { t } = useTranslation();
    const [period, setPeriod] = useState<Period>('year');
    const query = useAbsenceTotals({ classId, term: period === 'year' ? undefined : period });

    function renderTotals(students: StudentAbsenceTotals[]): ReactNode {
        const maxCount = Math.max(...students.map(sumAbsenceTotals));
        return (
            <>
                <Row wrap fill>
                    {ABSENCE_STATUSES.map((status) => (
                        <StatTile
                            key={status}
                            label={t(`absences.totals.${status}`)}
                            value={students.reduce((total, student) => total + student[status], 0)}
                            tone={ABSENCE_TONES[status]}
                        />
                    ))}
                </Row>
                <SplitListCard>
                    {students.map((student) => (
                        <TotalsRow
                            key={student.id}
                            title={formatSurnameFirst(student)}
                            totals={student}
                            maxCount={maxCount}
                            onPress={() =>
                                openScreen('StudentAbsences', { classId, studentId: student.id })
                            }
                        />
                    ))}
                </SplitListCard>
            </>
        );
    }

    return (
        <>
            <PeriodControl value={period} onChange={setPeriod} />
            <QueryView
                query={query}
                empty={
                    <EmptyState
                        icon="account-group-outline"
                        title={t('absences.roll.noStudentsTitle')}
                        message={t('absences.roll.noStudentsMessage')}
                    />
                }
            >
                {renderTotals}
            </QueryView>
        </>
    );
}

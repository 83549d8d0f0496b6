import {
    formatSurnameFirst,
    sumAbsenceTotals,
    sumBy,
    type Period,
    type StudentAbsenceTotals,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import TotalsRow from '@/components/absences/TotalsRow';
import TotalsTiles from '@/components/absences/TotalsTiles';
import QueryView from '@/components/layout/QueryView';
import NoStudentsState from '@/components/school/NoStudentsState';
import PeriodControl from '@/components/school/PeriodControl';
import SplitListCard from '@/components/ui/SplitListCard';
import { useAbsenceTotals } from '@/hooks/use-absences';
import { openScreen } from '@/src/navigation/navigate';

type Props = { classId: string };

export default function ClassTotals({ classId }: Props): ReactNode {
    const [period, setPeriod] = useState<Period>('year');
    const query = useAbsenceTotals({ classId, term: period === 'year' ? undefined : period });

    function renderTotals(students: StudentAbsenceTotals[]): ReactNode {
        const maxCount = Math.max(...students.map(sumAbsenceTotals));
        return (
            <>
                <TotalsTiles
                    totals={{
                        excused: sumBy(students, ({ excused }) => excused),
                        unexcused: sumBy(students, ({ unexcused }) => unexcused),
                        pending: sumBy(students, ({ pending }) => pending),
                    }}
                />
                <SplitListCard initialRowCount={6}>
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
            <QueryView query={query} empty={<NoStudentsState />}>
                {renderTotals}
            </QueryView>
        </>
    );
}

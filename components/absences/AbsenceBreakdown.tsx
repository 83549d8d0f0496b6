import {
    capitalizeText,
    countAbsences,
    groupAbsencesByMonth,
    groupAbsencesBySubject,
    type Absence,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { useFormat } from '@/src/i18n/useFormat';
import ListCard from '../ui/ListCard';
import TotalsRow from './TotalsRow';

type Props = { absences: Absence[]; grouping: 'subject' | 'month' };

export default function AbsenceBreakdown({ absences, grouping }: Props): ReactNode {
    const { formatDate } = useFormat();
    const isByMonth = grouping === 'month';
    const groups = isByMonth ? groupAbsencesByMonth(absences) : groupAbsencesBySubject(absences);
    const maxCount = Math.max(...groups.map((group) => group.absences.length));
    return (
        <ListCard>
            {groups.map((group) => (
                <TotalsRow
                    key={group.key}
                    title={isByMonth ? capitalizeText(formatDate(group.key, 'month')) : group.key}
                    totals={countAbsences(group.absences)}
                    maxCount={maxCount}
                />
            ))}
        </ListCard>
    );
}

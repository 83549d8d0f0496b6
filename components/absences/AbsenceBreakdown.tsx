import {
    capitalizeText,
    countAbsences,
    groupAbsencesByMonth,
    groupAbsencesBySubject,
    type Absence,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import ListCard from '../ui/ListCard';
import TotalsRow from './TotalsRow';

type Props = { absences: Absence[]; grouping: 'subject' | 'month' };

export default function AbsenceBreakdown({ absences, grouping }: Props): ReactNode {
    const { formatDate } = useI18n();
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

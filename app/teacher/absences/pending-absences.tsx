import type { ReactNode } from 'react';
import CardGrid from '@/components/layout/CardGrid';
import QueryView from '@/components/layout/QueryView';
import Banner from '@/components/ui/Banner';
import EmptyState from '@/components/ui/EmptyState';
import { useAbsences, useAbsenceTotals } from '@/hooks/use-absences';
import { useExcuses } from '@/hooks/use-excuses';
import { useI18n } from '@/src/i18n/context';
import { combineQueries, mapQuery } from '@/src/utils/queryState';
import PendingStudentCard from './pending-student-card';

type Props = { classId: string; firstStudentId?: string; canDecide: boolean };

export default function PendingAbsences({ classId, firstStudentId, canDecide }: Props): ReactNode {
    const { t } = useI18n();
    const query = combineQueries({
        students: useAbsenceTotals({ classId }),
        absences: useAbsences({ classId, status: 'pending' }),
        excuses: useExcuses({ classId }),
    });
    const cardsQuery = mapQuery(query, ({ students, absences, excuses }) =>
        [...students]
            .sort(
                (first, second) =>
                    Number(second.id === firstStudentId) - Number(first.id === firstStudentId),
            )
            .map((student) => ({
                student,
                excuses,
                absences: absences.filter(({ studentId }) => studentId === student.id),
            }))
            .filter((card) => card.absences.length > 0),
    );
    return (
        <QueryView
            query={cardsQuery}
            empty={
                <EmptyState
                    icon="check-all"
                    title={t('absences.review.nothingPendingTitle')}
                    message={t('absences.review.nothingPendingMessage')}
                />
            }
        >
            {(cards) => (
                <>
                    {canDecide ? null : (
                        <Banner tone="info" message={t('absences.review.adminHint')} />
                    )}
                    <CardGrid initialCardCount={2}>
                        {cards.map((card) => (
                            <PendingStudentCard
                                key={card.student.id}
                                {...card}
                                canDecide={canDecide}
                            />
                        ))}
                    </CardGrid>
                </>
            )}
        </QueryView>
    );
}

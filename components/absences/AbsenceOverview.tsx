import {
    countAbsences,
    getTerm,
    type AbsenceStatus,
    type Period,
    type SchoolYear,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import SelectChip from '../forms/SelectChip';
import Row from '../layout/Row';
import PeriodControl from '../school/PeriodControl';
import EmptyState from '../ui/EmptyState';
import AbsenceBreakdown from './AbsenceBreakdown';
import AbsenceDays, { type AbsenceDaysProps } from './AbsenceDays';
import TotalsTiles from './TotalsTiles';

const GROUPINGS = ['day', 'subject', 'month'] as const;

type Props = AbsenceDaysProps & {
    year: SchoolYear | undefined;
    statusFilter: AbsenceStatus | undefined;
    onStatusFilterChange: (status: AbsenceStatus | undefined) => void;
    /** Shown beside the grouping chip. */
    extraChip?: ReactNode;
};

/** One student's year of absences: totals that filter, and the list by day, subject or month. */
export default function AbsenceOverview({
    absences,
    year,
    statusFilter,
    onStatusFilterChange,
    extraChip,
    ...daysProps
}: Props): ReactNode {
    const { t } = useI18n();
    const [period, setPeriod] = useState<Period>('year');
    const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('day');

    const periodAbsences = absences.filter(
        ({ date }) => period === 'year' || (year && getTerm(year, date) === period),
    );
    const totals = countAbsences(periodAbsences);
    const listedAbsences = periodAbsences.filter(
        ({ status }) => !statusFilter || status === statusFilter,
    );

    function renderList(): ReactNode {
        if (periodAbsences.length === 0) {
            return (
                <EmptyState
                    icon="calendar-check-outline"
                    title={t('absences.emptyTitle')}
                    message={t('absences.emptyMessage')}
                />
            );
        }
        if (listedAbsences.length === 0) {
            return (
                <EmptyState
                    icon="filter-outline"
                    title={t('common.noResults')}
                    message={t('absences.noMatchesMessage')}
                    action={{
                        label: t('absences.showAll'),
                        onPress: () => onStatusFilterChange(undefined),
                    }}
                />
            );
        }
        if (grouping === 'day') return <AbsenceDays {...daysProps} absences={listedAbsences} />;
        return <AbsenceBreakdown absences={listedAbsences} grouping={grouping} />;
    }

    return (
        <>
            <PeriodControl value={period} onChange={setPeriod} />
            <TotalsTiles
                totals={totals}
                selectedStatus={statusFilter}
                onSelect={onStatusFilterChange}
            />
            <Row wrap spread>
                <SelectChip
                    label={t('absences.view')}
                    options={GROUPINGS.map((value) => ({
                        value,
                        label: t(`absences.views.${value}`),
                    }))}
                    value={grouping}
                    onChange={setGrouping}
                />
                {extraChip}
            </Row>
            {renderList()}
        </>
    );
}

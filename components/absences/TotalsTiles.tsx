import { ABSENCE_STATUSES, type AbsenceStatus, type AbsenceTotals } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import Row from '../layout/Row';
import StatTile from '../ui/StatTile';
import { ABSENCE_TONES } from './absenceTones';

type Props = {
    totals: AbsenceTotals;
    selectedStatus?: AbsenceStatus;
    /** Makes the tiles a filter. Receives undefined when the selected tile is pressed again. */
    onSelect?: (status: AbsenceStatus | undefined) => void;
};

export default function TotalsTiles({ totals, selectedStatus, onSelect }: Props): ReactNode {
    const { t } = useI18n();
    return (
        <Row wrap fill>
            {ABSENCE_STATUSES.map((status) => (
                <StatTile
                    key={status}
                    label={t(`absences.totals.${status}`)}
                    value={totals[status]}
                    tone={ABSENCE_TONES[status]}
                    selected={onSelect && status === selectedStatus}
                    onPress={
                        onSelect && (() => onSelect(status === selectedStatus ? undefined : status))
                    }
                />
            ))}
        </Row>
    );
}

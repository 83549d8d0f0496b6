import { countAbsences } from '@zvono/contract';
import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useStudentAbsences } from '@/hooks/use-absences';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

const STATUSES_BY_PRIORITY = ['pending', 'unexcused', 'excused'] as const;

export default function AbsencesTile(): ReactNode {
    const { t } = useI18n();
    const { data: absences } = useStudentAbsences();
    const totals = countAbsences(absences ?? []);
    const status = STATUSES_BY_PRIORITY.find((candidate) => totals[candidate] > 0);
    const subtitle = status
        ? t(`absences.counts.${status}`, { count: totals[status] })
        : t('absences.emptyTitle');
    return (
        <MenuTile
            icon="account-clock-outline"
            title={t('absences.title')}
            subtitle={absences && subtitle}
            onPress={() => openScreen('Absences')}
        />
    );
}

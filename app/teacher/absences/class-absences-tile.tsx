import { sumPendingCounts } from '@zvono/contract';
import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { usePendingAbsenceCounts } from '@/hooks/use-absences';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function ClassAbsencesTile(): ReactNode {
    const { t } = useI18n();
    const isAdmin = useActiveStaff().role === 'admin';
    const pendingCounts = usePendingAbsenceCounts().data ?? [];
    if (!isAdmin && pendingCounts.length === 0) return null;
    return (
        <MenuTile
            icon="account-clock-outline"
            title={t('absences.review.title')}
            subtitle={
                isAdmin
                    ? t('absences.review.adminTileHint')
                    : t('absences.counts.pending', { count: sumPendingCounts(pendingCounts) })
            }
            onPress={() => openScreen('ClassAbsences')}
        />
    );
}

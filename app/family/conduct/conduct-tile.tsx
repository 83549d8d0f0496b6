import { findLatestBehaviourEntry, formatConductValue } from '@zvono/contract';
import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useStudentConduct } from '@/hooks/use-conduct';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function ConductTile(): ReactNode {
    const { t, language } = useI18n();
    const entries = useStudentConduct().data;
    const behaviour = findLatestBehaviourEntry(entries ?? []);
    const subtitle = behaviour ? formatConductValue(behaviour, language) : t('conduct.notGraded');
    return (
        <MenuTile
            icon="medal-outline"
            title={t('conduct.title')}
            subtitle={entries && subtitle}
            onPress={() => openScreen('Conduct')}
        />
    );
}

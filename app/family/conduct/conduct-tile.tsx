import { findLatestBehaviourEntry, formatConductValue } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MenuTile from '@/components/ui/MenuTile';
import { useStudentConduct } from '@/hooks/use-conduct';
import { useFormat } from '@/src/i18n/useFormat';
import { openScreen } from '@/src/navigation/navigate';

export default function ConductTile(): ReactNode {
    const { t } = useTranslation();
    const { language } = useFormat();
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

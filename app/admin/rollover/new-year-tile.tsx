import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function NewYearTile(): ReactNode {
    const { t } = useI18n();
    return (
        <MenuTile
            icon="school-outline"
            title={t('rollover.title')}
            subtitle={t('rollover.tileSubtitle')}
            onPress={() => openScreen('NewYear')}
        />
    );
}

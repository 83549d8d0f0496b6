import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MenuTile from '@/components/ui/MenuTile';
import { openScreen } from '@/src/navigation/navigate';

export default function NewYearTile(): ReactNode {
    const { t } = useTranslation();
    return (
        <MenuTile
            icon="school-outline"
            title={t('rollover.title')}
            subtitle={t('rollover.tileSubtitle')}
            onPress={() => openScreen('NewYear')}
        />
    );
}

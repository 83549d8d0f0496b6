import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MenuTile from '@/components/ui/MenuTile';
import { openScreen } from '@/src/navigation/navigate';

export default function ExportsTile(): ReactNode {
    const { t } = useTranslation();
    return (
        <MenuTile
            icon="file-export-outline"
            title={t('classBook.exports.title')}
            subtitle={t('classBook.exports.tileHint')}
            onPress={() => openScreen('Exports')}
        />
    );
}

import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function ExportsTile(): ReactNode {
    const { t } = useI18n();
    return (
        <MenuTile
            icon="file-export-outline"
            title={t('classBook.exports.title')}
            subtitle={t('classBook.exports.tileHint')}
            onPress={() => openScreen('Exports')}
        />
    );
}

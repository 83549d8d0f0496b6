import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function ClassBookTile(): ReactNode {
    const { t } = useI18n();
    return (
        <MenuTile
            icon="notebook-edit-outline"
            title={t('classBook.title')}
            subtitle={t('classBook.tileHint')}
            onPress={() => openScreen('ClassBook')}
        />
    );
}

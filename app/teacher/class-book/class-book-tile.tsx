import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MenuTile from '@/components/ui/MenuTile';
import { openScreen } from '@/src/navigation/navigate';

export default function ClassBookTile(): ReactNode {
    const { t } = useTranslation();
    return (
        <MenuTile
            icon="notebook-edit-outline"
            title={t('classBook.title')}
            subtitle={t('classBook.tileHint')}
            onPress={() => openScreen('ClassBook')}
        />
    );
}

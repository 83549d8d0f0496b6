import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MenuTile from '@/components/ui/MenuTile';
import { useManagedClasses } from '@/hooks/use-school';
import { openScreen } from '@/src/navigation/navigate';

export default function ClassRecordBooksTile(): ReactNode {
    const { t } = useTranslation();
    const classes = useManagedClasses().data;
    if (!classes?.length) return null;
    return (
        <MenuTile
            icon="card-account-details-outline"
            title={t('recordBook.classTitle')}
            subtitle={t('recordBook.classTileHint')}
            onPress={() => openScreen('ClassRecordBooks')}
        />
    );
}

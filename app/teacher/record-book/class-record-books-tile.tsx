import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useManagedClasses } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function ClassRecordBooksTile(): ReactNode {
    const { t } = useI18n();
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

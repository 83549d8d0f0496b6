import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useManagedClasses } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function ClassOverviewTile(): ReactNode {
    const { t } = useI18n();
    const classes = useManagedClasses().data ?? [];
    if (classes.length === 0) return null;
    return (
        <MenuTile
            icon="table-large"
            title={t('classBook.links.overview')}
            subtitle={t('classBook.links.overviewHint')}
            onPress={() => openScreen('ClassOverview')}
        />
    );
}

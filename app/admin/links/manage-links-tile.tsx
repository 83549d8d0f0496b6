import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useSchoolLinks } from '@/hooks/use-links';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function ManageLinksTile(): ReactNode {
    const { t } = useI18n();
    const links = useSchoolLinks().data;
    return (
        <MenuTile
            icon="link-variant"
            title={t('links.title')}
            subtitle={links && t('links.linkCount', { count: links.length })}
            onPress={() => openScreen('ManageLinks')}
        />
    );
}

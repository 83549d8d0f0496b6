import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MenuTile from '@/components/ui/MenuTile';
import { useSchoolLinks } from '@/hooks/use-links';
import { openScreen } from '@/src/navigation/navigate';

export default function ManageLinksTile(): ReactNode {
    const { t } = useTranslation();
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

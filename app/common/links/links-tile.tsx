import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useLinks } from '@/hooks/use-links';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function LinksTile(): ReactNode {
    const { t } = useI18n();
    const links = useLinks().data;
    const subtitle = links?.length
        ? t('links.linkCount', { count: links.length })
        : t('links.empty');
    return (
        <MenuTile
            icon="link-variant"
            title={t('links.title')}
            subtitle={links && subtitle}
            onPress={() => openScreen('Links')}
        />
    );
}

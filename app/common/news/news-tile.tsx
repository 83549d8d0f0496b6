import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useNews } from '@/hooks/use-news';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function NewsTile(): ReactNode {
    const { t } = useI18n();
    const items = useNews().data;
    const newCount = items?.filter((item) => item.isNew).length;
    const subtitle = newCount ? t('common.newCount', { total: newCount }) : t('news.nothingNew');
    return (
        <MenuTile
            icon="bullhorn-outline"
            title={t('news.title')}
            subtitle={items && subtitle}
            onPress={() => openScreen('News')}
        />
    );
}

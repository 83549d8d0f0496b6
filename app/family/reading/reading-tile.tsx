import { getReadingProgress } from '@zvono/contract';
import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useReadingList } from '@/hooks/use-reading';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function ReadingTile(): ReactNode {
    const { t } = useI18n();
    const items = useReadingList().data;
    const subtitle = items?.length
        ? t('reading.progress', getReadingProgress(items))
        : t('reading.empty');
    return (
        <MenuTile
            icon="book-open-page-variant-outline"
            title={t('reading.title')}
            subtitle={items && subtitle}
            onPress={() => openScreen('ReadingList')}
        />
    );
}

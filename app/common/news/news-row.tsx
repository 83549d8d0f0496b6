import type { NewsItem } from '@zvono/contract';
import type { ReactNode } from 'react';
import { formatAudience, formatExcerpt } from '@/components/news/newsText';
import AppText from '@/components/ui/AppText';
import IconWell from '@/components/ui/IconWell';
import ListRow from '@/components/ui/ListRow';
import Pill from '@/components/ui/Pill';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { joinDetails } from '@/src/utils/text';
import { useNewsTimeFormatter } from './use-news-time-formatter';

type Props = { item: NewsItem };

export default function NewsRow({ item }: Props): ReactNode {
    const { t } = useI18n();
    const formatTime = useNewsTimeFormatter();
    return (
        <ListRow
            title={item.title}
            leading={
                item.classId ? (
                    <IconWell icon="account-group-outline" tone="info" />
                ) : (
                    <IconWell icon="bullhorn-outline" />
                )
            }
            trailing={item.isNew ? <Pill label={t('common.new')} /> : null}
            onPress={() => openScreen('NewsItem', { newsId: item.id })}
        >
            <AppText variant="caption" color="muted" numberOfLines={2}>
                {formatExcerpt(item.body)}
            </AppText>

            <AppText variant="captionStrong" color="accent">
                {joinDetails(formatAudience(t, item.className), formatTime(item.createdAt))}
            </AppText>
        </ListRow>
    );
}

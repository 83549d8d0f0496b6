import type { ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import { useNews } from '@/hooks/use-news';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import NewsRow from './news-row';

const MAX_ITEM_COUNT = 2;

export default function LatestNewsWidget(): ReactNode {
    const { t } = useI18n();
    const feed = useNews();
    const empty = (
        <ListCard>
            <ListRow
                title={t('news.empty')}
                subtitle={t('news.emptyHint')}
                leading={<IconWell icon="bullhorn-outline" />}
            />
        </ListCard>
    );
    return (
        <Section
            title={t('news.latest')}
            action={{ label: t('common.seeAll'), onPress: () => openScreen('News') }}
        >
            <QueryView hideStaleBanner query={feed} empty={empty}>
                {(items) => (
                    <ListCard>
                        {items.slice(0, MAX_ITEM_COUNT).map((item) => (
                            <NewsRow key={item.id} item={item} />
                        ))}
                    </ListCard>
                )}
            </QueryView>
        </Section>
    );
}

import { isFamilyMembership, type NewsItem } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import VirtualList from '@/components/layout/VirtualList';
import NewsCard from '@/components/news/NewsCard';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Section from '@/components/ui/Section';
import { markNewsItemsRead, useNews } from '@/hooks/use-news';
import { useManagedClasses } from '@/hooks/use-school';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { showError } from '@/src/utils/toast';
import Page from '../../shell/page';
import NewsForm from './news-form';
import NewsRow from './news-row';
import { useNewsTimeFormatter } from './use-news-time-formatter';

type ListProps = { items: NewsItem[]; onEndReached: () => void };

function NewsList({ items, onEndReached }: ListProps): ReactNode {
    const { t } = useI18n();
    const formatTime = useNewsTimeFormatter();
    const [latest, ...earlier] = items;
    const newIds = items.filter((item) => item.isNew).map((item) => item.id);
    const markAllAction = {
        label: t('common.markAllRead'),
        onPress: () => markNewsItemsRead(newIds).catch(showError),
    };

    const header = (
        <>
            <NewsCard
                item={latest}
                excerpt={latest.body}
                isNew={latest.isNew}
                timeLabel={formatTime(latest.createdAt)}
                onPress={() => openScreen('NewsItem', { newsId: latest.id })}
            />
            {earlier.length > 0 ? (
                <Section
                    title={t('news.earlier')}
                    action={newIds.length > 0 ? markAllAction : undefined}
                />
            ) : null}
        </>
    );
    return (
        <VirtualList
            items={earlier}
            initialRowCount={4}
            header={header}
            renderRow={(item) => <NewsRow item={item} />}
            onEndReached={onEndReached}
        />
    );
}

function NewsPage({ footer }: { footer?: ReactNode }): ReactNode {
    const { t } = useI18n();
    const feed = useNews();
    return (
        <Page title={t('news.title')} scroll={!feed.data?.length} footer={footer}>
            <QueryView
                query={feed}
                empty={
                    <EmptyState
                        icon="bullhorn-outline"
                        title={t('news.empty')}
                        message={t('news.emptyHint')}
                    />
                }
            >
                {(items) => <NewsList items={items} onEndReached={feed.loadNextPage} />}
            </QueryView>
        </Page>
    );
}

function StaffNewsPage(): ReactNode {
    const { t } = useI18n();
    const { role } = useMembership();
    const classes = useManagedClasses().data ?? [];
    const [isWriting, setIsWriting] = useState(false);
    const canWrite = role === 'admin' || classes.length > 0;
    return (
        <>
            <NewsPage
                footer={
                    canWrite ? (
                        <Button
                            icon="pencil-outline"
                            label={t('news.write')}
                            onPress={() => setIsWriting(true)}
                        />
                    ) : null
                }
            />
            {isWriting ? <NewsForm onClose={() => setIsWriting(false)} /> : null}
        </>
    );
}

export default function NewsScreen(): ReactNode {
    return isFamilyMembership(useMembership()) ? <NewsPage /> : <StaffNewsPage />;
}

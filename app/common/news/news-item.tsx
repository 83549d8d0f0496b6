import type { NewsItem } from '@zvono/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ConfirmButton from '@/components/forms/ConfirmButton';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import NewsCard from '@/components/news/NewsCard';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import { markNewsItemsRead, useNewsItem } from '@/hooks/use-news';
import { useSave } from '@/hooks/use-save';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { goBack, useScreenParams } from '@/src/navigation/navigate';
import { newsApi } from '@/src/services/newsApi';
import { spacing } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';
import { showSuccess } from '@/src/utils/toast';
import { useIsOffline } from '@/src/utils/useIsOffline';
import Page from '../../shell/page';
import NewsForm from './news-form';
import { useNewsTimeFormatter } from './use-news-time-formatter';

type Props = { item: NewsItem };

function NewsArticle({ item }: Props): ReactNode {
    const { t } = useI18n();
    const formatTime = useNewsTimeFormatter();
    const isOffline = useIsOffline();

    useEffect(() => {
        // A failure needs no message: the item stays new, and the effect runs again on reconnect.
        if (item.isNew && !isOffline) markNewsItemsRead([item.id]).catch(() => {});
    }, [item.id, item.isNew, isOffline]);

    return (
        <>
            <NewsCard
                item={item}
                timeLabel={joinDetails(formatTime(item.createdAt), item.edited && t('news.edited'))}
            />
            <Card style={styles.card}>
                <AppText selectable style={styles.body}>
                    {item.body}
                </AppText>
            </Card>
        </>
    );
}

function AuthorActions({ item }: Props): ReactNode {
    const { t } = useI18n();
    const deleteNews = useSave(newsApi.remove, [newsApi.resource]);
    const [isEditing, setIsEditing] = useState(false);

    async function deleteItem(): Promise<void> {
        await deleteNews(item.id);
        goBack();
        showSuccess(t('common.deleted'));
    }

    return (
        <Row wrap>
            <ConfirmButton
                icon="trash-can-outline"
                label={t('common.delete')}
                title={t('common.deleteTitle')}
                message={t('news.deleteMessage')}
                onConfirm={deleteItem}
                style={styles.action}
            />
            <Button
                icon="pencil-outline"
                label={t('common.edit')}
                onPress={() => setIsEditing(true)}
                style={styles.action}
            />
            {isEditing ? <NewsForm item={item} onClose={() => setIsEditing(false)} /> : null}
        </Row>
    );
}

export default function NewsItemScreen(): ReactNode {
    const { t } = useI18n();
    const membership = useMembership();
    const query = useNewsItem(useScreenParams<'NewsItem'>().newsId);
    const canEdit = membership.role === 'admin' || query.data?.createdBy === membership.id;
    return (
        <Page
            title={t('news.title')}
            footer={query.data && canEdit ? <AuthorActions item={query.data} /> : null}
        >
            <QueryView query={query}>{(item) => <NewsArticle item={item} />}</QueryView>
        </Page>
    );
}

const styles = StyleSheet.create({
    card: { padding: spacing.lg },
    body: { lineHeight: 24 },
    action: { flexGrow: 1 },
});

import type { Conversation } from '@zvono/contract';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import SearchBox from '@/components/forms/SearchBox';
import ActionBar from '@/components/layout/ActionBar';
import QueryView from '@/components/layout/QueryView';
import VirtualList from '@/components/layout/VirtualList';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import NoResultsState from '@/components/ui/NoResultsState';
import SegmentedControl from '@/components/ui/SegmentedControl';
import Skeleton from '@/components/ui/Skeleton';
import { useConversations, useOfflineMessages } from '@/hooks/use-conversations';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import Page from '../../shell/page';
import ClassMessageSheet from './class-message-sheet';
import { buildConversationEntries, matchesConversation } from './conversation-entries';
import ConversationItem from './conversation-item';
import UnsentList from './unsent-list';

type Filter = 'all' | 'unread' | 'excuses';

const FILTER_PREDICATES: Record<Filter, (conversation: Conversation) => boolean> = {
    all: ({ lastMessage }) => lastMessage !== null,
    unread: ({ unreadCount }) => unreadCount > 0,
    excuses: ({ isExcuse }) => isExcuse,
};

function EmptyList({ filter, search }: { filter: Filter; search: string }): ReactElement {
    const { t } = useI18n();
    const isTeacher = useMembership().role === 'teacher';
    if (search) return <NoResultsState />;
    if (filter === 'unread') return <EmptyState icon="check-all" title={t('messages.noUnread')} />;
    if (filter === 'excuses')
        return <EmptyState icon="file-check-outline" title={t('messages.noExcuses')} />;
    return (
        <EmptyState
            icon="message-text-outline"
            title={t('messages.emptyTitle')}
            message={t(isTeacher ? 'messages.emptyTeacher' : 'messages.emptyFamily')}
        />
    );
}

export default function MessagesScreen(): ReactNode {
    const { t } = useI18n();
    const query = useConversations();
    const [search, setSearch] = useState('');
    const [filter, setFilter] = useState<Filter>('all');
    const [classMessageId, setClassMessageId] = useState<string | null>(null);
    useOfflineMessages();

    // Search and filters run on the device, so that they work offline; they need every page.
    const { hasNextPage, error, loadNextPage } = query;
    const needsNextPage = (search !== '' || filter !== 'all') && hasNextPage && !error;
    useEffect(() => {
        if (needsNextPage) loadNextPage();
    }, [needsNextPage, loadNextPage]);

    const conversations = query.data ?? [];
    const matches = conversations.filter(FILTER_PREDICATES[filter]);
    const entries = search
        ? matches
              .filter((conversation) => matchesConversation(conversation, search))
              .map((conversation) => ({ id: conversation.id, conversation }))
        : buildConversationEntries(matches);
    const openCopies = conversations.filter(
        (conversation) => classMessageId && conversation.classMessageId === classMessageId,
    );

    const header = (
        <>
            {conversations.length > 0 ? (
                <>
                    <SearchBox
                        value={search}
                        onChange={setSearch}
                        placeholder={t('messages.searchPlaceholder')}
                    />
                    <SegmentedControl<Filter>
                        options={[
                            { value: 'all', label: t('common.all') },
                            { value: 'unread', label: t('common.unread') },
                            { value: 'excuses', label: t('messages.excuses') },
                        ]}
                        value={filter}
                        onChange={setFilter}
                    />
                </>
            ) : null}
            <UnsentList />
        </>
    );
    return (
        <Page
            title={t('messages.title')}
            scroll={false}
            footer={
                <ActionBar>
                    <Button
                        icon="pencil-outline"
                        label={t('messages.newMessage')}
                        onPress={() => openScreen('NewMessage')}
                    />
                </ActionBar>
            }
        >
            <QueryView query={query}>
                {() => (
                    <VirtualList
                        items={entries}
                        initialRowCount={5}
                        header={header}
                        renderRow={(entry) => (
                            <ConversationItem
                                entry={entry}
                                onOpenClassMessage={(copy) =>
                                    setClassMessageId(copy.classMessageId)
                                }
                            />
                        )}
                        empty={
                            needsNextPage ? (
                                <Skeleton />
                            ) : (
                                <EmptyList filter={filter} search={search} />
                            )
                        }
                        onEndReached={loadNextPage}
                    />
                )}
            </QueryView>
            {openCopies.length > 0 ? (
                <ClassMessageSheet copies={openCopies} onClose={() => setClassMessageId(null)} />
            ) : null}
        </Page>
    );
}

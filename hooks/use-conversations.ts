import {
    useInfiniteQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
    isFamilyMembership,
    type Contact,
    type Conversation,
    type ConversationPage,
    type MailboxFilter,
} from '@zvono/contract';
import { useEffect } from 'react';
import { fetchContacts, fetchConversation, fetchConversations } from '@/src/services/messagesApi';
import { queryClient } from '@/src/state/queryClient';
import { flattenPages, type PagedQueryState } from '@/src/utils/pagedQuery';
import { mapQuery, type QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useAccount, useMembership } from './use-session';
import { buildThreadOptions } from './use-thread';

const OFFLINE_THREAD_COUNT = 8;

const CONTACT_RESOURCES = [
    'subjects',
    'students',
    'guardianships',
    'activities',
    'activity-members',
];
// A conversation closes when its participants stop being each other's contacts.
const CONVERSATION_RESOURCES = ['conversations', ...CONTACT_RESOURCES];

const conversationQuery = defineQuery('conversation', fetchConversation, CONVERSATION_RESOURCES);
const contactsQuery = defineQuery('contacts', fetchContacts, CONTACT_RESOURCES);

function useMailboxFilter(): MailboxFilter {
    const membership = useMembership();
    return isFamilyMembership(membership)
        ? { studentId: membership.studentId, role: membership.role }
        : { schoolId: membership.schoolId, role: 'teacher' };
}

function useConversationPages(): UseInfiniteQueryResult<InfiniteData<ConversationPage>> {
    const filter = useMailboxFilter();
    return useInfiniteQuery({
        queryKey: [useAccount().id, 'conversations', filter],
        queryFn: ({ pageParam, signal }) =>
            fetchConversations({ ...filter, before: pageParam ?? undefined }, { signal }),
        initialPageParam: null as string | null,
        getNextPageParam: (page) => page.next,
        meta: { resources: CONVERSATION_RESOURCES },
    });
}

/** The active membership's conversations, most recent first. */
export function useConversations(): PagedQueryState<Conversation> {
    return flattenPages(useConversationPages());
}

export function useUnreadMessageCount(): number {
    return useConversationPages().data?.pages[0].unreadCount ?? 0;
}

/** Comes from the cached list when it is there. Otherwise it is fetched, if `enabled`. */
export function useConversation(id: string, enabled: boolean): QueryState<Conversation> {
    const listQuery = useConversations();
    const listed = listQuery.data?.find((conversation) => conversation.id === id);
    const singleQuery = useApiQuery(conversationQuery, enabled && !listed ? id : null);
    return listed ? mapQuery(listQuery, () => listed) : singleQuery;
}

export function useContacts(): QueryState<Contact[]> {
    return useApiQuery(contactsQuery, useMailboxFilter());
}

/** Caches what reading and writing need offline: the list, the contacts and the recent threads. */
export function useOfflineMessages(): void {
    const profileId = useAccount().id;
    const conversations = useConversationPages().data?.pages[0].items;
    useContacts();
    useEffect(() => {
        for (const { id } of conversations?.slice(0, OFFLINE_THREAD_COUNT) ?? []) {
            void queryClient.prefetchInfiniteQuery(buildThreadOptions(profileId, id));
        }
    }, [profileId, conversations]);
}

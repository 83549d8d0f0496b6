import {
    isFamilyMembership,
    type Contact,
    type Conversation,
    type MailboxFilter,
} from '@zvono/contract';
import { useEffect } from 'react';
import { fetchContacts, fetchConversation, fetchConversations } from '@/src/services/messagesApi';
import { queryClient } from '@/src/state/queryClient';
import { flattenPages, type PagedQueryState } from '@/src/utils/pagedQuery';
import { mapQuery, type QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { buildPagedQueryOptions, usePagedQuery } from './use-paged-query';
import { useAccount, useMembership } from './use-session';
import { messagesQuery } from './use-thread';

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

const conversationsQuery = defineQuery('conversations', fetchConversations, CONVERSATION_RESOURCES);
const conversationQuery = defineQuery('conversation', fetchConversation, CONVERSATION_RESOURCES);
const contactsQuery = defineQuery('contacts', fetchContacts, CONTACT_RESOURCES);

function useMailboxFilter(): MailboxFilter {
    const membership = useMembership();
    return isFamilyMembership(membership)
        ? { studentId: membership.studentId, role: membership.role }
        : { schoolId: membership.schoolId, role: 'teacher' };
}

/** The active membership's conversations, most recent first. */
export function useConversations(): PagedQueryState<Conversation> {
    return flattenPages(usePagedQuery(conversationsQuery, useMailboxFilter()));
}

export function useUnreadMessageCount(): number | undefined {
    return usePagedQuery(conversationsQuery, useMailboxFilter()).data?.pages[0].unreadCount;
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
    const conversations = usePagedQuery(conversationsQuery, useMailboxFilter()).data?.pages[0]
        .items;
    useContacts();
    useEffect(() => {
        for (const { id } of conversations?.slice(0, OFFLINE_THREAD_COUNT) ?? []) {
            void queryClient.prefetchInfiniteQuery(
                buildPagedQueryOptions(profileId, messagesQuery, { conversationId: id }),
            );
        }
    }, [profileId, conversations]);
}

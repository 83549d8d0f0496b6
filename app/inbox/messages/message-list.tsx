import {
    getSchoolClock,
    isSameCalendarYear,
    type IsoDate,
    type Message,
    type Participant,
} from '@zvono/contract';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import { useToday } from '@/hooks/use-clock';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import type { QueuedMessage } from '@/src/state/outbox';
import { spacing } from '@/src/theme';
import type { PagedQueryState } from '@/src/utils/pagedQuery';
import MessageRow from './message-row';

type Item = Message | QueuedMessage;

type Props = {
    subject: string | undefined;
    participants: Participant[] | undefined;
    query: PagedQueryState<Message>;
    unsentMessages: QueuedMessage[];
};

function getItemDate(item: Item, timeZone: string): IsoDate {
    return getSchoolClock(timeZone, 'queuedAt' in item ? item.queuedAt : item.sentAt).date;
}

/** An inverted FlatList, since FlashList 2 cannot be inverted. Its items are newest first. */
export default function MessageList({
    subject,
    participants,
    query,
    unsentMessages,
}: Props): ReactNode {
    const { t, formatDay } = useI18n();
    const { timeZone } = useMembership();
    const today = useToday();
    const listRef = useRef<FlatList<Item>>(null);

    const sentMessages = query.data ?? [];
    const sentClientIds = new Set(sentMessages.map(({ clientId }) => clientId));
    const queuedMessages = unsentMessages.filter(({ clientId }) => !sentClientIds.has(clientId));
    const items = [...[...queuedMessages].reverse(), ...sentMessages];

    const lastQueuedId = unsentMessages.at(-1)?.clientId;
    useEffect(() => {
        if (lastQueuedId) listRef.current?.scrollToOffset({ offset: 0 });
    }, [lastQueuedId]);

    function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
        const date = getItemDate(item, timeZone);
        const olderItem = items.at(index + 1);
        const isFirstOfDay = !olderItem || getItemDate(olderItem, timeZone) !== date;
        const isThisYear = isSameCalendarYear(date, today);
        return (
            <View style={styles.item}>
                {isFirstOfDay ? (
                    <AppText variant="caption" color="muted" align="center" style={styles.divider}>
                        {formatDay(date, today, isThisYear ? 'longWithWeekday' : 'long')}
                    </AppText>
                ) : null}
                <MessageRow message={item} participants={participants} />
            </View>
        );
    }

    const listStart = query.hasNextPage ? (
        <Button variant="text" label={t('messages.loadOlder')} onPress={query.loadNextPage} />
    ) : (
        <AppText variant="heading" role="heading" aria-level={2} align="center">
            {subject}
        </AppText>
    );
    return (
        <FlatList
            ref={listRef}
            inverted
            tabIndex={0}
            data={items}
            keyExtractor={(item) => ('queuedAt' in item ? item.clientId : item.id)}
            renderItem={renderItem}
            ListFooterComponent={listStart}
            onEndReached={query.loadNextPage}
            onEndReachedThreshold={0.5}
            initialNumToRender={8}
            windowSize={5}
            // Clipping, Android's default, can drop content under transforms such as this inversion.
            removeClippedSubviews={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    // Inverted, so a short thread starts at the top and the padding shows above the composer.
    content: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.sm },
    item: { paddingTop: spacing.xs },
    divider: { paddingTop: spacing.xxs, paddingBottom: spacing.sm },
});

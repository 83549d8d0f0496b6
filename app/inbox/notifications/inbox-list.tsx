import {
    ALERT_CATEGORIES,
    getSchoolClock,
    type NotificationFilter,
    type NotificationItem,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ChipGroup from '@/components/forms/ChipGroup';
import SelectChip from '@/components/forms/SelectChip';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import StaleBanner from '@/components/layout/StaleBanner';
import VirtualList from '@/components/layout/VirtualList';
import NotificationRow from '@/components/notifications/NotificationRow';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { useToday } from '@/hooks/use-clock';
import {
    useInboxEviction,
    useMarkAllNotificationsRead,
    useNotifications,
    useUnreadAlertCounts,
} from '@/hooks/use-notifications';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import { openNotification, tryMarkRead } from './open-notification';
import PermissionBanner from './permission-banner';

function openItem(item: NotificationItem): void {
    if (!item.read) void tryMarkRead(item.id);
    openNotification(item);
}

export default function InboxList(): ReactNode {
    const { t, formatDay } = useI18n();
    const { timeZone } = useMembership();
    const today = useToday();
    const [filter, setFilter] = useState<NotificationFilter>({});
    const query = useNotifications(filter);
    const unreadCount = useUnreadAlertCounts().total;
    const markAllRead = useMarkAllNotificationsRead();
    useInboxEviction();

    function renderRow(item: NotificationItem): ReactNode {
        const { date, time } = getSchoolClock(timeZone, item.createdAt);
        return (
            <NotificationRow
                item={item}
                timeLabel={joinDetails(formatDay(date, today), time)}
                onPress={() => openItem(item)}
            />
        );
    }

    const header = (
        <>
            <StaleBanner query={query} />
            <PermissionBanner />
            <Row wrap spread>
                <ChipGroup
                    label={t('notifications.filter')}
                    options={[
                        { value: undefined, label: t('common.all') },
                        { value: true, label: t('common.unread') },
                    ]}
                    value={filter.unread}
                    onChange={(unread) => setFilter({ ...filter, unread })}
                />
                <SelectChip
                    label={t('notifications.category')}
                    options={[
                        { value: undefined, label: t('notifications.allCategories') },
                        ...ALERT_CATEGORIES.map((value) => ({
                            value,
                            label: t(`notifications.categories.${value}`),
                        })),
                    ]}
                    value={filter.category}
                    onChange={(category) => setFilter({ ...filter, category })}
                />
            </Row>
            {unreadCount > 0 ? (
                <Row wrap spread gap="xxs">
                    <AppText variant="strong">
                        {t('common.newCount', { total: unreadCount })}
                    </AppText>
                    <Button
                        variant="text"
                        label={t('common.markAllRead')}
                        onPress={markAllRead}
                        style={styles.markAllButton}
                    />
                </Row>
            ) : null}
        </>
    );
    const emptyState =
        filter.unread || filter.category ? (
            <EmptyState
                icon="check-all"
                title={t('notifications.noMatchesTitle')}
                message={t('notifications.noMatchesMessage')}
                action={{ label: t('notifications.showAll'), onPress: () => setFilter({}) }}
            />
        ) : (
            <EmptyState
                icon="bell-outline"
                title={t('notifications.emptyTitle')}
                message={t('notifications.emptyMessage')}
            />
        );
    return (
        <VirtualList
            items={query.data ?? []}
            initialRowCount={6}
            renderRow={renderRow}
            header={header}
            empty={
                <QueryView hideStaleBanner query={query}>
                    {() => emptyState}
                </QueryView>
            }
            onEndReached={query.loadNextPage}
        />
    );
}

const styles = StyleSheet.create({
    markAllButton: { paddingHorizontal: 0 },
});

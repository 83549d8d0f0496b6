import type { NotificationItem } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import { radii, useColors } from '@/src/theme';
import AppText from '../ui/AppText';
import IconWell from '../ui/IconWell';
import ListRow from '../ui/ListRow';
import { ALERT_STYLES } from './alertStyles';

type Props = { item: NotificationItem; timeLabel: string; onPress: () => void };

export default function NotificationRow({ item, timeLabel, onPress }: Props): ReactNode {
    const { t } = useI18n();
    const colors = useColors();
    const unreadDot = (
        <View
            role="img"
            aria-label={t('common.unread')}
            style={[styles.dot, { backgroundColor: colors.selected }]}
        />
    );
    return (
        <ListRow
            title={item.title}
            subtitle={item.body}
            leading={<IconWell {...ALERT_STYLES[item.category]} />}
            trailing={item.read ? null : unreadDot}
            onPress={onPress}
        >
            <AppText
                variant={item.read ? 'caption' : 'captionStrong'}
                color={item.read ? 'muted' : 'accent'}
            >
                {timeLabel}
            </AppText>
        </ListRow>
    );
}

const styles = StyleSheet.create({
    dot: { width: 10, height: 10, marginHorizontal: 5, borderRadius: radii.pill },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import CountBadge from '@/components/ui/CountBadge';
import Touchable from '@/components/ui/Touchable';
import { useI18n } from '@/src/i18n/context';
import { spacing } from '@/src/theme';

type Props = {
    title: string;
    caption: string;
    subject: string;
    preview: string;
    time: string;
    leading: ReactNode;
    unreadCount?: number;
    onPress: () => void;
};

export default function ConversationRow({
    title,
    caption,
    subject,
    preview,
    time,
    leading,
    unreadCount = 0,
    onPress,
}: Props): ReactNode {
    const { formatUnreadLabel } = useI18n();
    const isUnread = unreadCount > 0;
    const label = [title, caption, subject, preview, time].join(', ');
    const summary = (
        <Column grow={isUnread} style={styles.summary}>
            <AppText variant="captionStrong" numberOfLines={1}>
                {subject}
            </AppText>
            <AppText variant="caption" color={isUnread ? 'text' : 'muted'} numberOfLines={1}>
                {preview}
            </AppText>
        </Column>
    );
    return (
        <Touchable
            aria-label={formatUnreadLabel(label, unreadCount)}
            onPress={onPress}
            style={styles.row}
        >
            {leading}
            <Column grow>
                <Row spread wrap gap="xxs">
                    <AppText variant="strong">{title}</AppText>
                    <AppText
                        variant={isUnread ? 'captionStrong' : 'caption'}
                        color={isUnread ? 'text' : 'muted'}
                    >
                        {time}
                    </AppText>
                </Row>
                <AppText variant="caption" color="accent">
                    {caption}
                </AppText>
                {isUnread ? (
                    <Row>
                        {summary}
                        <CountBadge count={unreadCount} style={styles.summary} />
                    </Row>
                ) : (
                    summary
                )}
            </Column>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: spacing.sm,
        paddingVertical: spacing.sm,
    },
    summary: { marginTop: spacing.xxs },
});

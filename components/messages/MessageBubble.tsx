import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import { useI18n } from '@/src/i18n/context';
import { radii, spacing, useColors, useIsDark } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';

const STATUS_ICONS = {
    sending: 'clock-outline',
    sent: 'check',
    read: 'check-all',
    failed: 'alert-circle-outline',
} as const;

type Props = {
    isOwn: boolean;
    senderName?: string | null;
    body: string;
    time?: string;
    status?: keyof typeof STATUS_ICONS;
    /** Shown above the text. */
    children: ReactNode;
    /** Shown below the text. */
    footer?: ReactNode;
};

export default function MessageBubble({
    isOwn,
    senderName,
    body,
    time,
    status,
    children,
    footer,
}: Props): ReactNode {
    const { t } = useI18n();
    const colors = useColors();
    const navy = useIsDark() ? colors.heroStart : colors.heroEnd;
    const bubbleColors = isOwn
        ? { backgroundColor: navy, borderColor: navy }
        : { backgroundColor: colors.card, borderColor: colors.border };
    const mutedColor = isOwn ? 'heroMuted' : 'muted';
    const statusColor = status === 'failed' ? 'heroNegative' : mutedColor;
    return (
        <View style={[styles.bubble, isOwn && styles.own, bubbleColors]}>
            {senderName ? (
                <AppText variant="captionStrong" color="accent">
                    {senderName}
                </AppText>
            ) : null}
            {children}
            {body ? (
                <AppText selectable color={isOwn ? 'heroText' : 'text'}>
                    {body}
                </AppText>
            ) : null}
            {footer}
            <Row gap="xxs" style={[styles.status, isOwn && styles.own]}>
                <AppText variant="caption" color={statusColor}>
                    {joinDetails(time, status && t(`messages.status.${status}`))}
                </AppText>
                {status ? <Icon name={STATUS_ICONS[status]} size={14} color={statusColor} /> : null}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    bubble: {
        alignSelf: 'flex-start',
        maxWidth: '84%',
        gap: spacing.xs,
        paddingHorizontal: 14,
        paddingVertical: 11,
        borderRadius: radii.card,
        borderWidth: 1,
    },
    own: { alignSelf: 'flex-end' },
    status: { marginTop: -spacing.xxs },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import CountBadge from '@/components/ui/CountBadge';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import { useI18n } from '@/src/i18n/context';
import { radii, spacing, useColors, useIsWide, type IconName } from '@/src/theme';

type Props = {
    label: string;
    icon: IconName;
    selected: boolean;
    badgeCount?: number;
    onPress: () => void;
};

export default function TabButton({
    label,
    icon,
    selected,
    badgeCount = 0,
    onPress,
}: Props): ReactNode {
    const { formatUnreadLabel } = useI18n();
    const colors = useColors();
    const isWide = useIsWide();
    const highlight = { backgroundColor: selected ? colors.gold : colors.transparent };
    const tabProps = {
        role: 'tab',
        'aria-selected': selected,
        'aria-label': formatUnreadLabel(label, badgeCount),
        onPress,
    } as const;

    if (isWide) {
        return (
            <Touchable {...tabProps} style={[styles.railTab, highlight]}>
                <Icon name={icon} size={22} color={selected ? 'onGold' : 'heroMuted'} />
                <AppText variant="strong" color={selected ? 'onGold' : 'heroText'}>
                    {label}
                </AppText>
                <CountBadge count={badgeCount} />
            </Touchable>
        );
    }
    return (
        <Touchable {...tabProps} style={styles.barTab}>
            <View style={[styles.iconPill, highlight]}>
                <Icon name={icon} size={22} color={selected ? 'onGold' : 'muted'} />
                <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <AppText
                variant="small"
                color={selected ? 'text' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    railTab: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: 48,
        paddingHorizontal: spacing.md,
        borderRadius: radii.control,
    },
    barTab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.xs },
    iconPill: {
        width: 56,
        height: 30,
        borderRadius: 15,
        alignItems: 'center',
        justifyContent: 'center',
    },
    badge: { position: 'absolute', top: -5, right: 0 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radii, TOUCH_TARGET, useColors, type IconName } from '@/src/theme';
import { showError } from '@/src/utils/toast';
import { useAsyncAction } from '@/src/utils/useAsyncAction';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
    card: { background: 'card', border: 'border', icon: 'text' },
    hero: { background: 'heroControl', border: 'heroControlBorder', icon: 'heroText' },
    well: { background: 'well', border: 'well', icon: 'accent' },
    gold: { background: 'gold', border: 'gold', icon: 'onGold' },
    plain: { background: 'transparent', border: 'transparent', icon: 'muted' },
} as const;

type Props = {
    icon: IconName;
    label: string;
    onPress: () => unknown;
    variant?: keyof typeof VARIANTS;
    badgeCount?: number;
    disabled?: boolean;
};

export default function RoundButton({
    icon,
    label,
    onPress,
    variant = 'card',
    badgeCount = 0,
    disabled,
}: Props): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const { run, isPending } = useAsyncAction(onPress, showError);
    const colorNames = VARIANTS[variant];
    return (
        <Touchable
            aria-label={
                badgeCount > 0 ? t('common.unreadCount', { label, total: badgeCount }) : label
            }
            onPress={run}
            disabled={disabled}
            style={[
                styles.button,
                {
                    backgroundColor: colors[colorNames.background],
                    borderColor: colors[colorNames.border],
                },
            ]}
        >
            {isPending ? (
                <ActivityIndicator aria-hidden size={18} color={colors[colorNames.icon]} />
            ) : (
                <Icon name={icon} size={22} color={colorNames.icon} />
            )}
            <CountBadge count={badgeCount} style={styles.badge} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: radii.pill,
        borderWidth: 1,
        alignItems: 'center',
        justifyContent: 'center',
    },
    badge: { position: 'absolute', top: -5, right: -5 },
});

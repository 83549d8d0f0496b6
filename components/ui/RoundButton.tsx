import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useI18n } from '@/src/i18n/context';
import {
    createThemedStyles,
    mapStyles,
    radii,
    TOUCH_TARGET,
    useColors,
    type IconName,
} from '@/src/theme';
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
    const { formatUnreadLabel } = useI18n();
    const colors = useColors();
    const { run, isPending } = useAsyncAction(onPress, showError);
    const variantStyle = useVariantStyles()[variant];
    const iconColor = VARIANTS[variant].icon;
    return (
        <Touchable
            aria-label={formatUnreadLabel(label, badgeCount)}
            onPress={run}
            disabled={disabled}
            style={[styles.button, variantStyle]}
        >
            {isPending ? (
                <ActivityIndicator aria-hidden size={18} color={colors[iconColor]} />
            ) : (
                <Icon name={icon} size={22} color={iconColor} />
            )}
            <CountBadge count={badgeCount} style={styles.badge} />
        </Touchable>
    );
}

const useVariantStyles = createThemedStyles((colors) =>
    mapStyles(VARIANTS, ({ background, border }) => ({
        backgroundColor: colors[background],
        borderColor: colors[border],
    })),
);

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

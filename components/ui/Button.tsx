import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import {
    CONTROL_HEIGHT,
    createThemedStyles,
    fonts,
    radii,
    spacing,
    TOUCH_TARGET,
    useColors,
    type IconName,
} from '@/src/theme';
import { showError } from '@/src/utils/toast';
import { useAsyncAction } from '@/src/utils/useAsyncAction';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export type ButtonProps = {
    label: string;
    /** While a returned promise is pending the button shows a spinner; a rejection shows a toast. */
    onPress: () => unknown;
    variant?: 'primary' | 'secondary' | 'text' | 'danger';
    icon?: IconName;
    compact?: boolean;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
};

export default function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    compact,
    disabled,
    style,
}: ButtonProps): ReactNode {
    const colors = useColors();
    const styles = useStyles();
    const { run, isPending } = useAsyncAction(onPress, showError);
    const color = variant === 'primary' ? 'onGold' : 'accent';
    const tone = variant === 'danger' ? 'danger' : undefined;
    return (
        <Touchable
            onPress={run}
            disabled={disabled}
            aria-busy={isPending}
            style={[
                styles.button,
                (compact || variant === 'text') && styles.compact,
                styles[variant],
                style,
            ]}
        >
            {isPending ? <ActivityIndicator aria-hidden size={18} color={colors[color]} /> : null}
            {icon && !isPending ? <Icon name={icon} size={18} color={color} tone={tone} /> : null}
            <AppText variant="strong" color={color} tone={tone} align="center" style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        minHeight: CONTROL_HEIGHT,
        maxWidth: '100%',
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        borderRadius: radii.control,
    },
    compact: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md },
    primary: { backgroundColor: colors.gold },
    secondary: { backgroundColor: colors.well },
    text: { backgroundColor: colors.transparent },
    danger: { backgroundColor: colors.tones.danger.background },
    label: { fontFamily: fonts.heavy },
}));

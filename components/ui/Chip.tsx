import type { ReactNode } from 'react';
import { createThemedStyles, radii, spacing, TOUCH_TARGET, type IconName } from '@/src/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = {
    label: string;
    onPress: () => void;
    /** Set it, to true or false, when the chip is one choice of a group. */
    selected?: boolean;
    icon?: IconName;
    opensPicker?: boolean;
    accessibilityLabel?: string;
};

export default function Chip({
    label,
    onPress,
    selected,
    icon,
    opensPicker,
    accessibilityLabel,
}: Props): ReactNode {
    const styles = useStyles();
    const color = selected ? 'onSelected' : 'accent';
    return (
        <Touchable
            role={selected === undefined ? 'button' : 'radio'}
            aria-checked={selected}
            aria-label={accessibilityLabel}
            onPress={onPress}
            style={[styles.chip, selected && styles.selected]}
        >
            {icon ? <Icon name={icon} size={16} color={color} /> : null}
            <AppText variant="strong" color={color} style={styles.label}>
                {label}
            </AppText>
            {opensPicker ? <Icon name="chevron-down" size={16} color={color} /> : null}
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xxs,
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        maxWidth: '100%',
        paddingHorizontal: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.well,
    },
    selected: { backgroundColor: colors.selected },
    label: { fontSize: 14 },
}));

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, useFontScale, type Tone } from '@/src/theme';
import AppText from './AppText';
import Card from './Card';

const MIN_WIDTH = 100;
const SINGLE_LINE_FONT_SCALE = 1.6;

type Props = {
    label: string;
    /** Undefined shows a dash. */
    value: string | number | undefined;
    tone?: Tone;
    onPress?: () => void;
    /** Set it, to true or false, when the tile is a filter. */
    selected?: boolean;
};

/** Goes in a `<Row wrap fill>`. */
export default function StatTile({
    label,
    value = '–',
    tone,
    onPress,
    selected,
}: Props): ReactNode {
    const fontScale = useFontScale();
    const filterProps =
        selected === undefined ? {} : ({ role: 'checkbox', 'aria-checked': selected } as const);
    return (
        <Card
            {...filterProps}
            aria-label={onPress && `${label}: ${value}`}
            onPress={onPress}
            highlighted={selected}
            style={[
                styles.tile,
                fontScale > SINGLE_LINE_FONT_SCALE && styles.singleLine,
                { flexBasis: MIN_WIDTH * fontScale },
            ]}
        >
            <AppText variant="display" tone={value === 0 ? undefined : tone}>
                {value}
            </AppText>
            <AppText variant="caption" color="muted" style={styles.label}>
                {label}
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        gap: 0,
        paddingVertical: spacing.sm,
        paddingLeft: spacing.sm,
        paddingRight: 2,
    },
    singleLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
    },
    // Small enough for „Нерегулисани“ in a third of a 360-point screen.
    label: { fontSize: 12, letterSpacing: -0.2 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useFontScale } from '@/src/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const MIN_TEXT_WIDTH = 120;

type Props = {
    title: string;
    subtitle?: string | null;
    leading?: ReactNode;
    /** Replaces the chevron of a pressable row. Must not be a control; use `action` for one. */
    trailing?: ReactNode;
    /** A control beside the row, outside its pressable area. */
    action?: ReactNode;
    /** Shown below the subtitle. */
    children?: ReactNode;
    onPress?: () => void;
};

export default function ListRow({
    title,
    subtitle,
    leading,
    trailing,
    action,
    children,
    onPress,
}: Props): ReactNode {
    const fontScale = useFontScale();
    const minWidthStyle =
        fontScale === 1 ? styles.minWidth : { flexBasis: MIN_TEXT_WIDTH * fontScale };
    const texts = (
        <View style={[styles.texts, trailing ? minWidthStyle : null]}>
            <AppText variant="strong">{title}</AppText>
            {subtitle ? (
                <AppText variant="caption" color="muted">
                    {subtitle}
                </AppText>
            ) : null}
            {children}
        </View>
    );
    // A screen has many rows, so the views around `trailing` and `action` exist only with them.
    const content = (
        <>
            {leading}
            {trailing ? (
                <View style={styles.body}>
                    {texts}
                    {trailing}
                </View>
            ) : (
                texts
            )}
            {onPress && !trailing && !action ? <Icon name="chevron-right" /> : null}
        </>
    );
    const mainStyle = [styles.main, action ? styles.besideAction : null];
    const main = onPress ? (
        <Touchable onPress={onPress} style={mainStyle}>
            {content}
        </Touchable>
    ) : (
        <View style={mainStyle}>{content}</View>
    );
    if (!action) return main;
    return (
        <View style={styles.row}>
            {main}
            {action}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
    main: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: 56,
        paddingVertical: 11,
    },
    besideAction: { flex: 1 },
    // With large text the trailing element wraps below the texts instead of squeezing them.
    body: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.xs,
        rowGap: spacing.xxs,
    },
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 1 },
    minWidth: { flexBasis: MIN_TEXT_WIDTH },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentWidths, spacing } from '@/src/theme';

type Props = ViewProps & { wide?: boolean };

/** Centres content within the page gutters and limits its width. */
export default function ContentColumn({ wide, style, ...props }: Props): ReactNode {
    const insets = useSafeAreaInsets();
    const sideInset = Math.max(insets.left, insets.right);
    const insetStyle = sideInset > spacing.md ? { paddingHorizontal: sideInset } : null;
    return <View {...props} style={[styles.column, wide && styles.wide, insetStyle, style]} />;
}

const styles = StyleSheet.create({
    column: {
        width: '100%',
        maxWidth: contentWidths.regular,
        alignSelf: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
    },
    wide: { maxWidth: contentWidths.wide },
});

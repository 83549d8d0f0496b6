import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentWidths, spacing } from '@/src/theme';

type Props = ViewProps & { wide?: boolean };

/** Centres content within the page gutters and limits its width. */
export default function ContentColumn({ wide, style, ...props }: Props): ReactNode {
    const insets = useSafeAreaInsets();
    const bounds = {
        maxWidth: wide ? contentWidths.wide : contentWidths.regular,
        paddingHorizontal: Math.max(spacing.md, insets.left, insets.right),
    };
    return <View {...props} style={[styles.column, bounds, style]} />;
}

const styles = StyleSheet.create({
    column: { width: '100%', alignSelf: 'center', gap: spacing.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsWide } from '@/src/theme';

const DESKTOP_WIDTH = 420;

type Props = { children: ReactNode };

/** A screen's main actions: the full width of a phone, and the right edge of a desktop window. */
export default function ActionBar({ children }: Props): ReactNode {
    return <View style={[styles.bar, useIsWide() && styles.desktop]}>{children}</View>;
}

const styles = StyleSheet.create({
    bar: { gap: spacing.sm },
    desktop: { width: DESKTOP_WIDTH, alignSelf: 'flex-end' },
});

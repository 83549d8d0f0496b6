import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { SpacingName } from '@/src/theme';
import { gapStyles } from './gapStyles';

type Props = ViewProps & { gap?: SpacingName; grow?: boolean };

export default function Column({ gap, grow, style, ...props }: Props): ReactNode {
    return <View {...props} style={[gap && gapStyles[gap], grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({
    grow: { flex: 1 },
});

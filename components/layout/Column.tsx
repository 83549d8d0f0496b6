import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from '@/src/theme';

type Props = ViewProps & { gap?: SpacingName; grow?: boolean };

export default function Column({ gap, grow, style, ...props }: Props): ReactNode {
    return (
        <View
            {...props}
            style={[{ gap: gap && spacing[gap], flex: grow ? 1 : undefined }, style]}
        />
    );
}

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { SpacingName } from '@/src/theme';
import { gapStyles } from './gapStyles';

type Props = ViewProps & {
    gap?: SpacingName;
    wrap?: boolean;
    /** Pushes the first and last child to the edges. */
    spread?: boolean;
    /** Stretches the children to one height. */
    fill?: boolean;
};

export default function Row({ gap = 'xs', wrap, spread, fill, style, ...props }: Props): ReactNode {
    return (
        <View
            {...props}
            style={[
                styles.row,
                gapStyles[gap],
                wrap && styles.wrap,
                spread && styles.spread,
                fill && styles.fill,
                style,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    wrap: { flexWrap: 'wrap' },
    spread: { justifyContent: 'space-between' },
    fill: { alignItems: 'stretch' },
});

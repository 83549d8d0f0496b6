import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, useIsWide } from '@/src/theme';
import Column from './Column';

type Props = { first: ReactNode; second: ReactNode };

/** Side by side on a wide screen, and stacked on a phone. */
export default function SplitColumns({ first, second }: Props): ReactNode {
    const isWide = useIsWide();
    return (
        <Column gap="sm" style={isWide && styles.wide}>
            <Column gap="sm" grow={isWide}>
                {first}
            </Column>
            {second ? (
                <Column gap="sm" grow={isWide}>
                    {second}
                </Column>
            ) : null}
        </Column>
    );
}

const styles = StyleSheet.create({
    wide: { flexDirection: 'row', gap: spacing.xl },
});

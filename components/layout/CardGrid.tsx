import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsWide } from '@/src/theme';
import TileGrid from './TileGrid';

type Props = { children: ReactElement[] };

/** Two cards in a row on a wide screen, and one on a phone. */
export default function CardGrid({ children }: Props): ReactNode {
    const width = useIsWide() ? '50%' : '100%';
    return (
        <TileGrid>
            {children.map((card) => (
                <View key={card.key} style={[styles.cell, { width }]}>
                    {card}
                </View>
            ))}
        </TileGrid>
    );
}

const styles = StyleSheet.create({
    cell: { padding: spacing.sm / 2 },
});

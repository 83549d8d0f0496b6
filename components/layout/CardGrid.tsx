import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsWide } from '@/src/theme';
import { useProgressiveList } from '@/src/utils/useProgressiveList';
import TileGrid from './TileGrid';

type Props = {
    children: ReactElement[];
    /** How many cards the first frame draws; by default all. */
    initialCardCount?: number;
};

/** Two cards in a row on a wide screen, and one on a phone. */
export default function CardGrid({ children, initialCardCount = Infinity }: Props): ReactNode {
    const width = useIsWide() ? '50%' : '100%';
    const cards = useProgressiveList(children, initialCardCount);
    return (
        <TileGrid>
            {cards.map((card) => (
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

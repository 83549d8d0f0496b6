import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import AppText from './AppText';
import Touchable from './Touchable';

export type TableColumn<Item> = {
    title: string;
    /** Share of the row's width; 1 by default. */
    flex?: number;
    renderCell: (item: Item) => ReactNode;
};

type HeaderProps<Item> = { columns: TableColumn<Item>[] };
type RowProps<Item> = HeaderProps<Item> & { item: Item; onPress?: () => void };

/** The header and rows of a wide-screen table, for a ListCard or a VirtualList. */
export function TableHeader<Item>({ columns }: HeaderProps<Item>): ReactNode {
    return (
        <View style={styles.row}>
            {columns.map(({ title, flex = 1 }) => (
                <AppText key={title} variant="label" color="accent" style={{ flex }}>
                    {title}
                </AppText>
            ))}
        </View>
    );
}

export function TableRow<Item>({ columns, item, onPress }: RowProps<Item>): ReactNode {
    const cells = columns.map(({ title, flex = 1, renderCell }, index) => {
        const content = renderCell(item);
        return (
            <View key={title} style={[styles.cell, { flex }]}>
                {typeof content === 'object' ? (
                    content
                ) : (
                    <AppText variant={index === 0 ? 'strong' : 'body'}>{content}</AppText>
                )}
            </View>
        );
    });
    return onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
            {cells}
        </Touchable>
    ) : (
        <View style={styles.row}>{cells}</View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: 48,
        paddingVertical: spacing.xs,
    },
    cell: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

import type { ComponentProps, ReactNode } from 'react';
import { useIsWide } from '@/src/theme';
import ListRow from '../ui/ListRow';
import { TableRow, type TableColumn } from '../ui/Table';

/** How one kind of record is shown: as table columns on a wide screen, as a list row on a phone. */
export type RecordView<Item> = {
    columns: TableColumn<Item>[];
    describeItem: (item: Item) => ComponentProps<typeof ListRow>;
    onPress?: (item: Item) => void;
};

type Props<Item> = { view: RecordView<Item>; item: Item };

export default function RecordRow<Item>({
    view: { columns, describeItem, onPress },
    item,
}: Props<Item>): ReactNode {
    const handlePress = onPress && (() => onPress(item));
    return useIsWide() ? (
        <TableRow columns={columns} item={item} onPress={handlePress} />
    ) : (
        <ListRow {...describeItem(item)} onPress={handlePress} />
    );
}

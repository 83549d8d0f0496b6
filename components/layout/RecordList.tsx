import type { ReactElement, ReactNode } from 'react';
import { useIsWide } from '@/src/theme';
import { TableHeader } from '../ui/Table';
import RecordRow, { type RecordView } from './RecordRow';
import VirtualList from './VirtualList';

export type RecordListProps<Item> = {
    view: RecordView<NoInfer<Item>>;
    items: Item[];
    header?: ReactNode;
    empty?: ReactElement;
    /** Lower it below a tall header. */
    initialRowCount?: number;
};

/** Its screen needs `scroll={false}`. */
export default function RecordList<Item extends { id: string }>({
    view,
    initialRowCount = 9,
    ...list
}: RecordListProps<Item>): ReactNode {
    const isWide = useIsWide();
    return (
        <VirtualList
            {...list}
            initialRowCount={initialRowCount}
            firstRow={isWide ? <TableHeader columns={view.columns} /> : null}
            renderRow={(item) => <RecordRow view={view} item={item} />}
        />
    );
}

import type { ReactElement, ReactNode } from 'react';
import { useIsWide } from '@/src/theme';
import ListCard from '../ui/ListCard';
import { TableHeader } from '../ui/Table';
import RecordRow, { type RecordView } from './RecordRow';

type Props<Item> = {
    view: RecordView<NoInfer<Item>>;
    items: Item[];
    empty?: ReactElement;
    initialRowCount?: number;
};

/** A RecordList for a short list, inside a screen that scrolls. */
export default function RecordCard<Item extends { id: string }>({
    view,
    items,
    empty,
    initialRowCount,
}: Props<Item>): ReactNode {
    const isWide = useIsWide();
    if (empty && items.length === 0) return empty;
    return (
        <ListCard initialRowCount={initialRowCount}>
            {isWide ? <TableHeader columns={view.columns} /> : null}
            {items.map((item) => (
                <RecordRow key={item.id} view={view} item={item} />
            ))}
        </ListCard>
    );
}

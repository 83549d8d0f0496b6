import type { ReactNode } from 'react';
import { useIsWide } from '@/src/theme';
import ListCard from '../ui/ListCard';
import { TableHeader } from '../ui/Table';
import type { RecordListProps } from './RecordList';
import RecordRow from './RecordRow';

/** A RecordList for a short list, inside a screen that scrolls. */
export default function RecordCard<Item extends { id: string }>({
    view,
    items,
    header,
    empty,
    initialRowCount,
}: RecordListProps<Item>): ReactNode {
    const isWide = useIsWide();
    const card = (
        <ListCard initialRowCount={initialRowCount}>
            {isWide ? <TableHeader columns={view.columns} /> : null}
            {items.map((item) => (
                <RecordRow key={item.id} view={view} item={item} />
            ))}
        </ListCard>
    );
    return (
        <>
            {header}
            {empty && items.length === 0 ? empty : card}
        </>
    );
}

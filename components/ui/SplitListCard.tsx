import type { ReactElement, ReactNode } from 'react';
import SplitColumns from '@/components/layout/SplitColumns';
import { useIsWide } from '@/src/theme';
import ListCard from './ListCard';

type Props = { children: ReactElement[]; initialRowCount?: number };

/** A ListCard whose second half stands beside the first on a wide screen. */
export default function SplitListCard({ children, initialRowCount }: Props): ReactNode {
    const isWide = useIsWide();
    if (!isWide || children.length < 2)
        return <ListCard initialRowCount={initialRowCount}>{children}</ListCard>;
    const splitIndex = Math.ceil(children.length / 2);
    return (
        <SplitColumns
            first={<ListCard>{children.slice(0, splitIndex)}</ListCard>}
            second={<ListCard>{children.slice(splitIndex)}</ListCard>}
        />
    );
}

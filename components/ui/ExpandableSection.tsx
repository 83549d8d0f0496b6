import { useState, type ReactElement, type ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import ListCard from './ListCard';
import Section from './Section';

const COLLAPSED_ROW_COUNT = 5;

type Props<Item> = { title: string; items: Item[]; renderRow: (item: Item) => ReactElement };

/** The first rows of a list, with an action that shows the rest. Renders nothing without items. */
export default function ExpandableSection<Item>({
    title,
    items,
    renderRow,
}: Props<Item>): ReactNode {
    const { t } = useI18n();
    const [isExpanded, setIsExpanded] = useState(false);
    if (items.length === 0) return null;
    const toggle = {
        label: t(isExpanded ? 'common.showFewer' : 'common.seeAll'),
        onPress: () => setIsExpanded(!isExpanded),
    };
    return (
        <Section title={title} action={items.length > COLLAPSED_ROW_COUNT ? toggle : undefined}>
            <ListCard>
                {(isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT)).map(renderRow)}
            </ListCard>
        </Section>
    );
}

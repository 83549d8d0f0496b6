import { FlashList } from '@shopify/flash-list';
import {
    Fragment,
    startTransition,
    useEffect,
    useState,
    type ReactElement,
    type ReactNode,
} from 'react';
import { View } from 'react-native';
import Divider from '@/components/ui/Divider';
import { createThemedStyles, radii, spacing } from '@/src/theme';
import { ROWS_PER_SCREEN } from '@/src/utils/useProgressiveList';
import MeasuredContent from './MeasuredContent';
import RefreshArea from './RefreshArea';

// FlashList's default on a phone; in a browser it is twice as much.
const DRAW_DISTANCE = 250;
// By default the first rows are rendered and measured two at a time.
const BATCH_PROPS = { initialDrawBatchSize: ROWS_PER_SCREEN };

type Props<Item> = {
    items: readonly Item[];
    /** Rows are recycled, so a row must keep no state of its own. */
    renderRow: (item: Item, index: number) => ReactNode;
    /** Scrolls with the list, above the card. */
    header?: ReactNode;
    /** The card's first line, such as a TableHeader. */
    firstRow?: ReactNode;
    empty?: ReactElement;
    onEndReached?: () => void;
    /** As many rows as a phone shows at once. The first frame draws them, and they stay mounted. */
    initialRowCount: number;
};

function CardList<Item extends { id: string }>({
    items,
    renderRow,
    header,
    firstRow,
    empty,
    onEndReached,
    initialRowCount,
}: Props<Item>): ReactNode {
    const styles = useStyles();
    const [isFirstFrameDrawn, setIsFirstFrameDrawn] = useState(false);
    useEffect(() => startTransition(() => setIsFirstFrameDrawn(true)), []);

    // FlashList needs several layout passes to mount a row, so the first frame's rows are in its header.
    // The last item never is, because a FlashList without data does not call onEndReached.
    const headerItems = items.slice(0, Math.min(initialRowCount, items.length - 1));

    function renderCardRow(item: Item, index: number): ReactElement {
        return (
            <View
                style={[
                    styles.row,
                    index === 0 && styles.first,
                    index === items.length - 1 && styles.last,
                ]}
            >
                {index === 0 ? firstRow : null}
                {index > 0 || firstRow ? <Divider /> : null}
                {renderRow(item, index)}
            </View>
        );
    }

    const listHeader = (
        <>
            {header ? <View style={styles.header}>{header}</View> : null}
            {headerItems.map((item, index) => (
                <Fragment key={item.id}>{renderCardRow(item, index)}</Fragment>
            ))}
        </>
    );
    return (
        <FlashList
            // Lets a keyboard scroll a list whose rows have no controls.
            tabIndex={0}
            data={isFirstFrameDrawn ? items.slice(headerItems.length) : []}
            drawDistance={DRAW_DISTANCE}
            overrideProps={BATCH_PROPS}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => renderCardRow(item, headerItems.length + index)}
            ListHeaderComponent={listHeader}
            ListFooterComponent={<View style={styles.footer} />}
            ListEmptyComponent={items.length === 0 ? empty : null}
            onEndReached={onEndReached}
            // By default a row inserted at the top would stay hidden above the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            refreshControl={<RefreshArea />}
        />
    );
}

/** Looks like a ListCard but mounts only the rows near the view. Its screen needs `scroll={false}`. */
export default function VirtualList<Item extends { id: string }>(props: Props<Item>): ReactNode {
    return (
        <MeasuredContent>
            <CardList {...props} />
        </MeasuredContent>
    );
}

const useStyles = createThemedStyles((colors) => ({
    row: {
        paddingHorizontal: spacing.md,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
    },
    header: { gap: spacing.sm, paddingBottom: spacing.sm },
    footer: { paddingVertical: spacing.sm },
}));

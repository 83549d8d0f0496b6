import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { createThemedStyles, radii, spacing } from '@/src/theme';
import { ROWS_PER_SCREEN } from '@/src/utils/useProgressiveList';
import MeasuredContent from './MeasuredContent';
import RefreshArea from './RefreshArea';

// FlashList's default on a phone; in a browser it is twice as much.
const DRAW_DISTANCE = 250;
// By default the first frame is rendered and measured two rows at a time.
const FIRST_FRAME_PROPS = { initialDrawBatchSize: ROWS_PER_SCREEN };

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
};

/** Looks like a ListCard but mounts only the visible rows. Its screen needs `scroll={false}`. */
export default function VirtualList<Item extends { id: string }>({
    items,
    renderRow,
    header,
    firstRow,
    empty,
    onEndReached,
}: Props<Item>): ReactNode {
    const styles = useStyles();
    const [isFirstFrameDrawn, setIsFirstFrameDrawn] = useState(false);
    return (
        <MeasuredContent>
            <FlashList
                // Lets a keyboard scroll a list whose rows have no controls.
                tabIndex={0}
                data={items}
                drawDistance={isFirstFrameDrawn ? DRAW_DISTANCE : 0}
                overrideProps={FIRST_FRAME_PROPS}
                onLoad={() => setIsFirstFrameDrawn(true)}
                keyExtractor={(item) => item.id}
                renderItem={({ item, index }) => (
                    <View
                        style={[
                            styles.row,
                            index === 0 && styles.first,
                            index === items.length - 1 && styles.last,
                        ]}
                    >
                        {index === 0 ? firstRow : null}
                        {index > 0 || firstRow ? <Divider bold /> : null}
                        {renderRow(item, index)}
                    </View>
                )}
                ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
                ListFooterComponent={<View style={styles.footer} />}
                ListEmptyComponent={empty}
                onEndReached={onEndReached}
                // By default a row inserted at the top would stay hidden above the viewport.
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                refreshControl={<RefreshArea />}
            />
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

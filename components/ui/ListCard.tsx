import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ROWS_PER_SCREEN, useProgressiveList } from '@/src/utils/useProgressiveList';
import Card from './Card';
import Divider from './Divider';

type Props = {
    children: ReactNode;
    /** How many rows the first frame draws; lower it for tall rows. */
    initialRowCount?: number;
};

/** A card with a divider between each two of its children. */
export default function ListCard({
    children,
    initialRowCount = ROWS_PER_SCREEN,
}: Props): ReactNode {
    const rows = useProgressiveList(
        Children.toArray(children).filter(isValidElement),
        initialRowCount,
    );
    return (
        <Card style={styles.card}>
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 ? <Divider /> : null}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: 0 },
});

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import Card from './Card';

type Props = { children: ReactNode };

/** A card with a divider between each two of its children. */
export default function ListCard({ children }: Props): ReactNode {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <Card style={styles.card}>
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 ? <Divider bold /> : null}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: 0 },
});

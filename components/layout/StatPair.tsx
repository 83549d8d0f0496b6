import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Row from './Row';

const MIN_WIDTH = 260;

type Props = { children: ReactNode };

/** Keeps two StatTiles together, so that four wrap as two and two. Goes in a `<Row wrap fill>`. */
export default function StatPair({ children }: Props): ReactNode {
    return (
        <Row wrap fill style={styles.pair}>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    pair: { flexGrow: 1, flexBasis: MIN_WIDTH },
});

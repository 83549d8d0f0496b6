import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from './Row';

type Props = { secondary: ReactNode; primary: ReactNode };

/** Two buttons that share a line, or take one each when their labels do not fit. */
export default function ButtonRow({ secondary, primary }: Props): ReactNode {
    return (
        <Row wrap>
            <View style={styles.cell}>{secondary}</View>
            <View style={styles.cell}>{primary}</View>
        </Row>
    );
}

const styles = StyleSheet.create({
    cell: { flexGrow: 1, maxWidth: '100%' },
});

import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '@/components/layout/Row';
import { useFontScale } from '@/src/theme';

const MIN_FIELD_WIDTH = 130;

type Props = { children: ReactNode };

/** Two fields side by side, or one below the other when the text is large. */
export default function FieldPair({ children }: Props): ReactNode {
    const flexBasis = MIN_FIELD_WIDTH * useFontScale();
    return (
        <Row wrap fill gap="sm">
            {Children.map(children, (child) => (
                <View style={[styles.field, { flexBasis }]}>{child}</View>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    field: { flexGrow: 1, flexShrink: 1 },
});

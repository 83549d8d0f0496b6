import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Row from '@/components/layout/Row';
import GradeWell from './GradeWell';

type Props = { values: number[]; children?: ReactNode };

/** Small grades that wrap, followed by `children`. */
export default function GradeWellRow({ values, children }: Props): ReactNode {
    return (
        <Row wrap gap="xxs" style={styles.row}>
            {values.map((value, index) => (
                <GradeWell key={index} value={value} small />
            ))}
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { flexShrink: 1, paddingVertical: 2 },
});

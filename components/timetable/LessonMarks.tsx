import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Row from '@/components/layout/Row';
import Pill from '@/components/ui/Pill';
import type { LessonMark } from './timelineEntries';

type Props = { marks: LessonMark[] };

export default function LessonMarks({ marks }: Props): ReactNode {
    if (marks.length === 0) return null;
    return (
        <Row wrap gap="xxs" style={styles.marks}>
            {marks.map((mark) => (
                <Pill key={mark.label} {...mark} />
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    marks: { flexShrink: 1 },
});

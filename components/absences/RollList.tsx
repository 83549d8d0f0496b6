import type { RollStudent } from '@zvono/contract';
import type { ReactNode } from 'react';
import Column from '../layout/Column';
import Row from '../layout/Row';
import ListCard from '../ui/ListCard';
import RollRow from './RollRow';

type Props = {
    students: RollStudent[];
    hasTwoColumns: boolean;
    isAbsent: (student: RollStudent) => boolean;
    onToggle: (student: RollStudent) => void;
};

export default function RollList({
    students,
    hasTwoColumns,
    isAbsent,
    onToggle,
}: Props): ReactNode {
    const rows = students.map((student, index) => (
        <RollRow
            key={student.id}
            student={student}
            rowNumber={index + 1}
            isAbsent={isAbsent(student)}
            onToggle={() => onToggle(student)}
        />
    ));
    if (!hasTwoColumns || rows.length < 2) return <ListCard>{rows}</ListCard>;
    const splitIndex = Math.ceil(rows.length / 2);
    return (
        <Row fill gap="md">
            <Column grow>
                <ListCard>{rows.slice(0, splitIndex)}</ListCard>
            </Column>
            <Column grow>
                <ListCard>{rows.slice(splitIndex)}</ListCard>
            </Column>
        </Row>
    );
}

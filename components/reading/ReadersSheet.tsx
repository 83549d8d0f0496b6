import { formatSurnameFirst, type ReadingItem, type Student } from '@zvono/contract';
import type { ReactNode } from 'react';
import Row from '@/components/layout/Row';
import Sheet from '@/components/layout/Sheet';
import Pill from '@/components/ui/Pill';
import Section from '@/components/ui/Section';
import { useI18n } from '@/src/i18n/context';
import type { Tone } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';

type GroupProps = { title: string; students: Student[]; tone: Tone };

function StudentGroup({ title, students, tone }: GroupProps): ReactNode {
    if (students.length === 0) return null;
    return (
        <Section title={joinDetails(title, String(students.length))}>
            <Row wrap gap="xxs">
                {students.map((student) => (
                    <Pill key={student.id} tone={tone} label={formatSurnameFirst(student)} />
                ))}
            </Row>
        </Section>
    );
}

type Props = {
    item: ReadingItem;
    roster: Student[];
    readers: Student[];
    onClose: () => void;
};

export default function ReadersSheet({ item, roster, readers, onClose }: Props): ReactNode {
    const { t } = useI18n();
    return (
        <Sheet title={item.title} eyebrow={item.author} onClose={onClose}>
            <StudentGroup title={t('reading.read')} students={readers} tone="success" />
            <StudentGroup
                title={t('reading.unread')}
                students={roster.filter((student) => !readers.includes(student))}
                tone="neutral"
            />
        </Sheet>
    );
}

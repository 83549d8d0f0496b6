import type { IsoDate, TestAnnouncement } from '@zvono/contract';
import type { ReactNode } from 'react';
import ListCard from '@/components/ui/ListCard';
import Section from '@/components/ui/Section';
import TestRow from './TestRow';

type Props = {
    title: string;
    tests: TestAnnouncement[];
    today: IsoDate;
    onSelect?: (test: TestAnnouncement) => void;
};

export default function TestSection({ title, tests, today, onSelect }: Props): ReactNode {
    if (tests.length === 0) return null;
    return (
        <Section title={title}>
            <ListCard>
                {tests.map((test) => (
                    <TestRow
                        key={test.id}
                        test={test}
                        today={today}
                        onPress={onSelect && (() => onSelect(test))}
                    />
                ))}
            </ListCard>
        </Section>
    );
}

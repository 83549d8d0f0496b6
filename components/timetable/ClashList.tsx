import type { TimetableClash } from '@zvono/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import { useI18n } from '@/src/i18n/context';

type Props = { clashes: TimetableClash[] };

export function formatClashes(t: TFunction, clashes: TimetableClash[]): string {
    const messages = clashes.map(({ kind, name, other: { className, subjectName, lessonNo } }) =>
        t(`timetableSetup.clashes.${kind}`, { name, className, subjectName, lessonNo }),
    );
    return [...new Set(messages)].join('\n');
}

export default function ClashList({ clashes }: Props): ReactNode {
    const { t } = useI18n();
    if (clashes.length === 0) return null;
    return <Banner tone="caution" icon="alert-outline" message={formatClashes(t, clashes)} />;
}

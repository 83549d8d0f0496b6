import { formatConductValue, getBehaviourLevel, type BehaviourEntry } from '@zvono/contract';
import type { ReactNode } from 'react';
import Pill from '@/components/ui/Pill';
import { useI18n } from '@/src/i18n/context';
import { getGradeTone } from '@/src/theme';

type Props = { entry: BehaviourEntry | undefined };

export default function BehaviourPill({ entry }: Props): ReactNode {
    const { t, language } = useI18n();
    if (!entry) return <Pill tone="neutral" label={t('conduct.notGraded')} />;
    return (
        <Pill
            tone={getGradeTone(getBehaviourLevel(entry.value))}
            label={formatConductValue(entry, language)}
        />
    );
}

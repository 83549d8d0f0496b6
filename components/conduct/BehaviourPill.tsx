import { formatConductValue, getBehaviourLevel, type BehaviourEntry } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Pill from '@/components/ui/Pill';
import { useFormat } from '@/src/i18n/useFormat';
import { getGradeTone } from '@/src/theme';

type Props = { entry: BehaviourEntry | undefined };

export default function BehaviourPill({ entry }: Props): ReactNode {
    const { t } = useTranslation();
    const { language } = useFormat();
    if (!entry) return <Pill tone="neutral" label={t('conduct.notGraded')} />;
    return (
        <Pill
            tone={getGradeTone(getBehaviourLevel(entry.value))}
            label={formatConductValue(entry, language)}
        />
    );
}

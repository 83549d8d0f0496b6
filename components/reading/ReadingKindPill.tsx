import type { ReactNode } from 'react';
import Pill from '@/components/ui/Pill';
import { useI18n } from '@/src/i18n/context';

type Props = { mandatory: boolean };

export default function ReadingKindPill({ mandatory }: Props): ReactNode {
    const { t } = useI18n();
    return mandatory ? (
        <Pill label={t('reading.mandatory')} />
    ) : (
        <Pill tone="info" label={t('reading.recommended')} />
    );
}

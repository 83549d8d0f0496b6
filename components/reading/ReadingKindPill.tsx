import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Pill from '@/components/ui/Pill';

type Props = { mandatory: boolean };

export default function ReadingKindPill({ mandatory }: Props): ReactNode {
    const { t } = useTranslation();
    return mandatory ? (
        <Pill label={t('reading.mandatory')} />
    ) : (
        <Pill tone="info" label={t('reading.recommended')} />
    );
}

import type { ExcusePeriod } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '@/components/layout/Row';
import Pill from '@/components/ui/Pill';
import { useFormat } from '@/src/i18n/useFormat';
import { formatExcuseLabel } from './excuseText';

type Props = { period: ExcusePeriod };

export default function ExcusePill({ period }: Props): ReactNode {
    const { t } = useTranslation();
    const { language } = useFormat();
    return (
        <Row>
            <Pill label={formatExcuseLabel(t, language, period)} />
        </Row>
    );
}

import type { ExcusePeriod } from '@zvono/contract';
import type { ReactNode } from 'react';
import Row from '@/components/layout/Row';
import Pill from '@/components/ui/Pill';
import { useI18n } from '@/src/i18n/context';
import { formatExcuseLabel } from './excuseText';

type Props = { period: ExcusePeriod };

export default function ExcusePill({ period }: Props): ReactNode {
    const { t, language } = useI18n();
    return (
        <Row>
            <Pill label={formatExcuseLabel(t, language, period)} />
        </Row>
    );
}

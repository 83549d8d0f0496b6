import type { ConductNote } from '@zvono/contract';
import type { ReactNode } from 'react';
import Row from '@/components/layout/Row';
import StatTile from '@/components/ui/StatTile';
import { useI18n } from '@/src/i18n/context';

type Props = { notes: ConductNote[] };

export default function ConductTotals({ notes }: Props): ReactNode {
    const { t } = useI18n();
    const measureCount = notes.filter(({ kind }) => kind === 'measure').length;
    return (
        <Row wrap fill>
            <StatTile
                label={t('conduct.commendations')}
                value={notes.length - measureCount}
                tone="success"
            />
            <StatTile
                label={t('conduct.measures')}
                value={measureCount}
                tone={measureCount > 0 ? 'danger' : undefined}
            />
        </Row>
    );
}

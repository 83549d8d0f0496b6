import { formatAverage, type PeriodSummary } from '@zvono/contract';
import type { ReactNode } from 'react';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Pill from '@/components/ui/Pill';
import { useI18n } from '@/src/i18n/context';
import GradeChart from './GradeChart';

/** `summary` has at least one grade. */
type Props = { summary: PeriodSummary };

export default function SubjectAverageCard({ summary: { grades, average } }: Props): ReactNode {
    const { t, language } = useI18n();
    return (
        <Card>
            <Row spread wrap>
                <Column>
                    <AppText variant="label" color="accent">
                        {t('grades.average')}
                    </AppText>
                    <AppText variant="figure">{formatAverage(average, language)}</AppText>
                </Column>
                <Pill label={t('grades.count', { count: grades.length })} />
            </Row>
            <GradeChart grades={grades} />
        </Card>
    );
}

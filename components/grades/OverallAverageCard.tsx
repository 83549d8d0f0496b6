import {
    calculateOverallAverage,
    capitalizeText,
    formatAverage,
    listMonthlyAverages,
    type MonthlyAverage,
    type PeriodSummary,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import HeroCard from '@/components/ui/HeroCard';
import Icon from '@/components/ui/Icon';
import { useI18n } from '@/src/i18n/context';
import { spacing, useColors } from '@/src/theme';
import Sparkline from './Sparkline';

const RISING = { icon: 'trending-up', color: 'heroPositive', sign: '+' } as const;
const FALLING = { icon: 'trending-down', color: 'heroNegative', sign: '−' } as const;
const UNCHANGED = { icon: 'trending-neutral', color: 'heroMuted', sign: '' } as const;

function Trend({ from, to }: { from: MonthlyAverage; to: MonthlyAverage }): ReactNode {
    const { t, language, formatDate } = useI18n();
    const change = to.average - from.average;
    const direction = change > 0 ? RISING : FALLING;
    const { icon, color, sign } = change === 0 ? UNCHANGED : direction;
    return (
        <Row gap="xxs">
            <Icon name={icon} size={16} color={color} />
            <AppText variant="captionStrong" color={color}>
                {t(change === 0 ? 'grades.trendUnchanged' : 'grades.trend', {
                    change: sign + formatAverage(Math.abs(change), language),
                    month: formatDate(from.month, 'month'),
                })}
            </AppText>
        </Row>
    );
}

type Props = { subjects: PeriodSummary[] };

export default function OverallAverageCard({ subjects }: Props): ReactNode {
    const { t, language, formatDate } = useI18n();
    const colors = useColors();
    const overallAverage = calculateOverallAverage(subjects.map(({ average }) => average));
    const months = listMonthlyAverages(subjects);
    const hasProgress = months.length > 1;
    const [previousMonth, lastMonth] = months.slice(-2);
    return (
        <HeroCard>
            <Column>
                <Row spread wrap>
                    <Column>
                        <AppText variant="label" color="gold">
                            {t('grades.overallAverage')}
                        </AppText>
                        <AppText variant="figure" color="heroText">
                            {formatAverage(overallAverage, language)}
                        </AppText>
                    </Column>
                    {hasProgress ? (
                        <Sparkline averages={months.map(({ average }) => average)} />
                    ) : null}
                </Row>
                {hasProgress ? <Trend from={previousMonth} to={lastMonth} /> : null}
                {overallAverage === null ? (
                    <AppText variant="caption" color="heroMuted">
                        {t('grades.emptyHint')}
                    </AppText>
                ) : null}
            </Column>
            {hasProgress ? (
                <Row wrap style={[styles.months, { borderColor: colors.heroControl }]}>
                    {months.map(({ month, average }) => (
                        <Column key={month} style={styles.month}>
                            <AppText variant="caption" color="heroMuted">
                                {capitalizeText(formatDate(month, 'monthShort'))}
                            </AppText>
                            <AppText variant="captionStrong" color="heroText">
                                {formatAverage(average, language)}
                            </AppText>
                        </Column>
                    ))}
                </Row>
            ) : null}
        </HeroCard>
    );
}

const styles = StyleSheet.create({
    months: { gap: 0, paddingTop: spacing.xxs, borderTopWidth: 1 },
    month: { minWidth: '20%', paddingTop: spacing.xs, paddingRight: spacing.xs },
});

import {
    formatAverage,
    isFailingAverage,
    listGradeValues,
    type PeriodSummary,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import ListRow from '@/components/ui/ListRow';
import Pill from '@/components/ui/Pill';
import { useI18n } from '@/src/i18n/context';
import { getGradeTone, spacing } from '@/src/theme';
import GradeWellRow from './GradeWellRow';

type Props = { name: string; summary: PeriodSummary; hasNewGrades: boolean; onPress: () => void };

export default function SubjectRow({ name, summary, hasNewGrades, onPress }: Props): ReactNode {
    const { t, language } = useI18n();
    const { grades, average, finalValue } = summary;
    const result = (
        <Row gap="xxs">
            <Column>
                <AppText
                    variant="heading"
                    align="right"
                    tone={isFailingAverage(average) ? 'danger' : undefined}
                >
                    {formatAverage(average, language)}
                </AppText>
                {finalValue ? (
                    <AppText variant="small" align="right" tone={getGradeTone(finalValue)}>
                        {t('grades.finalValue', { value: finalValue })}
                    </AppText>
                ) : null}
            </Column>
            <Icon name="chevron-right" />
        </Row>
    );
    return (
        <ListRow title={name} trailing={result} onPress={onPress}>
            <GradeWellRow values={listGradeValues(grades)}>
                <AppText variant="caption" color="muted" style={grades.length > 0 && styles.count}>
                    {grades.length > 0
                        ? t('grades.count', { count: grades.length })
                        : t('grades.empty')}
                </AppText>
                {hasNewGrades ? <Pill label={t('common.new')} /> : null}
            </GradeWellRow>
        </ListRow>
    );
}

const styles = StyleSheet.create({
    count: { marginHorizontal: spacing.xxs },
});

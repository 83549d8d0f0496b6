import { formatAverage, type YearRecordSummary } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import { spacing, useFontScale } from '@/src/theme';
import GradeWell from '../grades/GradeWell';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';

const MIN_NAME_WIDTH = 130;
const COLUMNS = [
    { field: 'term1FinalValue', title: 'common.periods.1' },
    { field: 'finalValue', title: 'common.periods.year' },
] as const;

type Props = { subjects: YearRecordSummary['subjects'] };

function GradeCell({ title, value }: { title: string; value: number | null }): ReactNode {
    const { t } = useI18n();
    return (
        <View
            accessible
            role="img"
            aria-label={`${title}: ${value ?? t('common.none')}`}
            style={styles.cell}
        >
            {value === null ? <AppText color="muted">–</AppText> : <GradeWell value={value} />}
        </View>
    );
}

export default function FinalGradeTable({ subjects }: Props): ReactNode {
    const { t, language } = useI18n();
    const nameStyle = { flexGrow: 1, flexBasis: MIN_NAME_WIDTH * useFontScale() };
    return (
        <ListCard initialRowCount={7}>
            <Row gap="xxs" style={styles.header}>
                <Column grow>
                    <AppText variant="small" color="accent">
                        {t('common.subject')}
                    </AppText>
                </Column>
                {COLUMNS.map(({ title }) => (
                    <View key={title} style={styles.cell}>
                        <AppText
                            variant="small"
                            color="accent"
                            align="center"
                            maxFontSizeMultiplier={1.3}
                        >
                            {t(title)}
                        </AppText>
                    </View>
                ))}
            </Row>
            {subjects.map((subject) => (
                <Row key={subject.name} wrap gap="xxs" style={styles.row}>
                    <Column style={nameStyle}>
                        <AppText variant="strong">{subject.name}</AppText>
                        <AppText variant="caption" color="muted">
                            {t('recordBook.average', {
                                average: formatAverage(subject.average, language),
                            })}
                        </AppText>
                    </Column>
                    {COLUMNS.map(({ field, title }) => (
                        <GradeCell key={field} title={t(title)} value={subject[field]} />
                    ))}
                </Row>
            ))}
            {subjects.length === 0 ? <ListRow title={t('recordBook.noSubjects')} /> : null}
        </ListCard>
    );
}

const styles = StyleSheet.create({
    header: { paddingVertical: spacing.sm },
    row: { justifyContent: 'flex-end', paddingVertical: spacing.xs },
    cell: { width: 58, alignItems: 'center' },
});

import {
    formatAverage,
    listGradeValues,
    suggestFinalGrade,
    type PeriodSummary,
    type RosterStudent,
    type SubjectGrade,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Column from '@/components/layout/Column';
import AppText from '@/components/ui/AppText';
import IconWell from '@/components/ui/IconWell';
import ListRow from '@/components/ui/ListRow';
import { useI18n } from '@/src/i18n/context';
import { getGradeTone, spacing, useIsWide } from '@/src/theme';
import GradePicker from './GradePicker';
import GradeWellRow from './GradeWellRow';

type Props = {
    student: RosterStudent;
    summary: PeriodSummary<SubjectGrade>;
    value: number | null;
    /** Undefined for a reader who cannot set final grades. */
    onSelect?: (value: number) => void;
};

export default function FinalGradeRow({
    student,
    summary: { grades, average },
    value,
    onSelect,
}: Props): ReactNode {
    const { t, language } = useI18n();
    const isWide = useIsWide();
    const suggestion =
        average === null ? null : (
            <Column>
                <AppText variant="heading" align="right">
                    {formatAverage(average, language)}
                </AppText>
                <AppText
                    variant="small"
                    align="right"
                    tone={getGradeTone(suggestFinalGrade(average))}
                >
                    {t('classBook.finals.suggested', { value: suggestFinalGrade(average) })}
                </AppText>
            </Column>
        );
    return (
        <View style={isWide ? styles.wideRow : onSelect && styles.withPicker}>
            <Column grow={isWide}>
                <ListRow
                    leading={
                        onSelect ? null : (
                            <IconWell
                                text={value ?? '–'}
                                tone={value ? getGradeTone(value) : 'neutral'}
                            />
                        )
                    }
                    title={student.listName}
                    subtitle={grades.length === 0 ? t('grades.empty') : null}
                    trailing={suggestion}
                >
                    <GradeWellRow values={listGradeValues(grades)} />
                </ListRow>
            </Column>
            {onSelect ? (
                <GradePicker
                    label={t('classBook.finals.gradeFor', { name: student.fullName })}
                    value={value}
                    onSelect={onSelect}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    withPicker: { paddingBottom: spacing.sm },
    wideRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
});

import {
    formatAverage,
    listGradeValues,
    suggestFinalGrade,
    summarizePeriod,
    type Period,
    type RosterStudent,
    type SchoolYear,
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
    year: SchoolYear;
    period: Period;
    value: number | null;
    /** Gets null for a second tap on the picked grade. Undefined for a reader who cannot set grades. */
    onChange?: (student: RosterStudent, value: number | null) => void;
};

export default function FinalGradeRow({
    student,
    year,
    period,
    value,
    onChange,
}: Props): ReactNode {
    const { t, language } = useI18n();
    const isWide = useIsWide();
    const { grades, average } = summarizePeriod(student, year, period);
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
        <View style={isWide ? styles.wideRow : onChange && styles.withPicker}>
            <Column grow={isWide}>
                <ListRow
                    leading={
                        onChange ? null : (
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
            {onChange ? (
                <GradePicker
                    label={t('classBook.finals.gradeFor', { name: student.fullName })}
                    value={value}
                    onSelect={(selected) => onChange(student, selected === value ? null : selected)}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    withPicker: { paddingBottom: spacing.sm },
    wideRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
});

import { formatAverage, isFailingAverage, listGradeValues, summarizePeriod } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import ListCard from '@/components/ui/ListCard';
import Pill from '@/components/ui/Pill';
import Touchable from '@/components/ui/Touchable';
import { useI18n } from '@/src/i18n/context';
import { spacing, TOUCH_TARGET } from '@/src/theme';
import DraftGradePicker from './DraftGradePicker';
import type { RosterProps, RosterRowProps } from './rosterProps';

function RosterRow({
    student,
    year,
    term,
    text,
    onDraftChange,
    onOpenStudent,
}: RosterRowProps): ReactNode {
    const { t, language } = useI18n();
    const { grades, average } = summarizePeriod(student, year, 'year');
    const isUngraded = summarizePeriod(student, year, term).grades.length === 0;
    return (
        <View style={onDraftChange && styles.withPicker}>
            <Touchable onPress={() => onOpenStudent(student.id)} style={styles.heading}>
                <Row wrap gap="xxs" style={styles.summary}>
                    <AppText variant="strong" style={styles.grow}>
                        {student.listName}
                    </AppText>
                    {isUngraded ? (
                        <Pill tone="caution" label={t('classBook.entry.noneThisTerm')} />
                    ) : null}
                    {grades.length > 0 ? (
                        <AppText variant="caption" color="muted" align="right" style={styles.grow}>
                            {listGradeValues(grades).join(', ')}
                            {' · '}
                            <AppText
                                variant="captionStrong"
                                tone={isFailingAverage(average) ? 'danger' : undefined}
                            >
                                {formatAverage(average, language)}
                            </AppText>
                        </AppText>
                    ) : null}
                </Row>
                <Icon name="chevron-right" size={18} color="muted" />
            </Touchable>
            {onDraftChange ? (
                <DraftGradePicker
                    studentName={student.fullName}
                    text={text}
                    onChange={(newText) => onDraftChange(student.id, newText)}
                />
            ) : null}
        </View>
    );
}

/** The grade book on a phone: one tap per student. */
export default function RosterList({ students, draft, ...row }: RosterProps): ReactNode {
    return (
        <ListCard initialRowCount={row.onDraftChange ? 5 : undefined}>
            {students.map((student) => (
                <RosterRow
                    key={student.id}
                    {...row}
                    student={student}
                    text={draft[student.id] ?? ''}
                />
            ))}
        </ListCard>
    );
}

const styles = StyleSheet.create({
    withPicker: { paddingBottom: spacing.sm },
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        minHeight: TOUCH_TARGET,
        paddingVertical: spacing.xs,
    },
    grow: { flexGrow: 1 },
    summary: { flex: 1 },
});

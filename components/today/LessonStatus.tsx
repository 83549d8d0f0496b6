import { isRollDue } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import { spacing } from '@/src/theme';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import Pill from '../ui/Pill';
import type { DayLessonProps } from './dayLesson';

export default function LessonStatus({
    lesson,
    rollCall,
    clock,
    staffId,
}: DayLessonProps): ReactNode {
    const { t } = useI18n();
    const absentCount = rollCall?.absentCount ?? null;

    function formatAttendance(total: number): string {
        if (lesson.studentId)
            return t(total > 0 ? 'absences.roll.absent' : 'absences.roll.present');
        return total > 0 ? t('absences.roll.absentCount', { total }) : t('today.allPresent');
    }

    function renderStatusPill(): ReactNode {
        if (lesson.cancelled) return <Pill tone="danger" label={t('timetable.marks.cancelled')} />;
        if (lesson.teacherId !== staffId)
            return (
                <Pill tone="info" label={t('timetable.coveredBy', { name: lesson.teacherName })} />
            );
        if (rollCall) return <Pill tone="success" icon="check" label={t('today.rollTaken')} />;
        return (
            <Pill
                tone={isRollDue(lesson, clock) ? 'caution' : 'neutral'}
                label={t('today.rollNotTaken')}
            />
        );
    }

    return (
        <Row wrap style={styles.row}>
            {renderStatusPill()}
            {lesson.regularTeacherId === staffId ? null : (
                <Pill tone="info" label={t('timetable.marks.substitute')} />
            )}
            {absentCount === null ? null : (
                <AppText variant="caption" color="muted">
                    {formatAttendance(absentCount)}
                </AppText>
            )}
        </Row>
    );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.xxs } });

import type { Absence } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ConfirmButton from '@/components/forms/ConfirmButton';
import Row from '@/components/layout/Row';
import Button from '@/components/ui/Button';
import { useDecideAbsences } from '@/hooks/use-absences';
import { useI18n } from '@/src/i18n/context';
import { spacing } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';
import { showSuccess } from '@/src/utils/toast';
import { useIsOffline } from '@/src/utils/useIsOffline';

/** `isSelection` is false when `absences` are all of the student's pending ones. */
type Props = { studentName: string; absences: Absence[]; isSelection: boolean };

export default function DecisionButtons({ studentName, absences, isSelection }: Props): ReactNode {
    const { t } = useI18n();
    const decideAbsences = useDecideAbsences();
    const isOffline = useIsOffline();
    const count = absences.length;
    const batchScope = isSelection ? 'selection' : 'all';
    const scope = count === 1 ? 'single' : batchScope;

    async function saveDecision(status: 'excused' | 'unexcused'): Promise<void> {
        await decideAbsences({ ids: absences.map(({ id }) => id), status });
        showSuccess(joinDetails(studentName, t(`absences.counts.${status}`, { count })));
    }

    return (
        <Row wrap style={styles.row}>
            <ConfirmButton
                compact
                label={t(`absences.review.unexcuse.${scope}`, { total: count })}
                title={t('absences.review.unexcuseTitle')}
                message={t('absences.review.unexcuseMessage', {
                    name: studentName,
                    lessons: t('timetable.lessonCount', { count }),
                })}
                disabled={isOffline}
                onConfirm={() => saveDecision('unexcused')}
                style={styles.button}
            />
            <Button
                compact
                icon="check"
                label={t(`absences.review.excuse.${scope}`, { total: count })}
                disabled={isOffline}
                onPress={() => saveDecision('excused')}
                style={styles.button}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { marginTop: spacing.xs },
    button: { flexGrow: 1, maxWidth: '100%' },
});

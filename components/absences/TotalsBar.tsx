import { ABSENCE_STATUSES, type AbsenceTotals } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import { radii, spacing, useColors } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';
import AppText from '../ui/AppText';
import { ABSENCE_TONES } from './absenceTones';

/** A bar of `maxCount` absences fills the width. */
type Props = { totals: AbsenceTotals; maxCount: number };

/** A bar split by status, with the same numbers in words below it. */
export default function TotalsBar({ totals, maxCount }: Props): ReactNode {
    const { t } = useI18n();
    const colors = useColors();
    const statuses = ABSENCE_STATUSES.filter((status) => totals[status] > 0);
    const labels = statuses.map((status) =>
        t(`absences.counts.${status}`, { count: totals[status] }),
    );
    return (
        <View style={styles.container}>
            <View style={[styles.track, { backgroundColor: colors.well }]}>
                {statuses.map((status) => (
                    <View
                        key={status}
                        style={{
                            width: `${(totals[status] / maxCount) * 100}%`,
                            backgroundColor:
                                status === 'pending'
                                    ? colors.gold
                                    : colors.tones[ABSENCE_TONES[status]].text,
                        }}
                    />
                ))}
            </View>
            <AppText variant="caption" color="muted">
                {joinDetails(...labels) || t('absences.emptyTitle')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignSelf: 'stretch', gap: spacing.xxs, paddingTop: spacing.xxs },
    track: {
        flexDirection: 'row',
        height: spacing.xs,
        borderRadius: radii.pill,
        overflow: 'hidden',
    },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import { radii, spacing, useColors } from '@/src/theme';
import Card from './Card';

const LINE_WIDTHS = ['60%', '45%', '70%', '50%'] as const;

export default function Skeleton(): ReactNode {
    const { t } = useI18n();
    const fill = { backgroundColor: useColors().well };
    return (
        <Card accessible role="progressbar" aria-label={t('common.loading')} style={styles.card}>
            {LINE_WIDTHS.map((width) => (
                <View key={width} style={styles.row}>
                    <View style={[styles.well, fill]} />
                    <View style={styles.lines}>
                        <View style={[styles.line, fill, { width }]} />
                        <View style={[styles.line, styles.secondLine, fill]} />
                    </View>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.lg },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    well: { width: 40, height: 40, borderRadius: radii.well },
    lines: { flex: 1, gap: spacing.xs },
    line: { height: 12, borderRadius: radii.pill },
    secondLine: { width: '30%', opacity: 0.6 },
});

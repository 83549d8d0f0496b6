import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import AppText from './AppText';

type Props = { label: string; value: string };

export default function DetailRow({ label, value }: Props): ReactNode {
    return (
        <View style={styles.row}>
            <AppText variant="caption" color="muted">
                {label}
            </AppText>
            <AppText variant="strong" selectable>
                {value}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md,
        paddingVertical: spacing.sm,
    },
});

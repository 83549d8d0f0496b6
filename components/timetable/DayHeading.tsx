import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import { radii, spacing, useColors } from '@/src/theme';

type Props = { label: string; highlighted: boolean };

export default function DayHeading({ label, highlighted }: Props): ReactNode {
    const colors = useColors();
    return (
        <View
            style={[
                styles.heading,
                { backgroundColor: highlighted ? colors.selected : colors.well },
            ]}
        >
            <AppText
                variant="strong"
                role="heading"
                aria-level={3}
                align="center"
                color={highlighted ? 'onSelected' : 'accent'}
            >
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { padding: spacing.xs, borderRadius: radii.pill },
});

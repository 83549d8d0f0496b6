import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { radii, useColors, type Tone } from '@/src/theme';

type Props = { label: string; value: number; max: number; tone?: Tone; onHero?: boolean };

export default function ProgressMeter({ label, value, max, tone, onHero }: Props): ReactNode {
    const colors = useColors();
    return (
        <View style={styles.bar}>
            <ProgressBar
                aria-label={label}
                animatedValue={max > 0 ? value / max : 0}
                color={tone ? colors.tones[tone].text : colors.gold}
                style={[styles.bar, { backgroundColor: onHero ? colors.heroControl : colors.well }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: 8, borderRadius: radii.pill },
});

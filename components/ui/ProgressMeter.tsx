import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useColors, type Tone } from '@/src/theme';

type Props = { label: string; value: number; max: number; tone?: Tone; onHero?: boolean };

/** Not Paper's ProgressBar, which stays empty until it has measured itself and faded in. */
export default function ProgressMeter({ label, value, max, tone, onHero }: Props): ReactNode {
    const colors = useColors();
    const percent = max > 0 ? Math.min(100, Math.round((value / max) * 100)) : 0;
    const fillColor = tone ? colors.tones[tone].text : colors.gold;
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, { backgroundColor: onHero ? colors.heroControl : colors.well }]}
        >
            <View style={[styles.fill, { width: `${percent}%`, backgroundColor: fillColor }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
    fill: { height: '100%' },
});

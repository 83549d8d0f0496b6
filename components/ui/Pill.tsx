import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useToneBackgroundStyle, type IconName, type Tone } from '@/src/theme';
import AppText from './AppText';
import Icon from './Icon';

type Props = { label: string; tone?: Tone; icon?: IconName };

export default function Pill({ label, tone = 'gold', icon }: Props): ReactNode {
    const backgroundStyle = useToneBackgroundStyle(tone);
    // A list has a pill in every row, so one without an icon is a single node.
    const text = (
        <AppText
            variant="small"
            tone={tone}
            maxFontSizeMultiplier={1.5}
            style={icon ? undefined : [styles.pill, backgroundStyle]}
        >
            {label}
        </AppText>
    );
    if (!icon) return text;
    return (
        <View style={[styles.pill, styles.withIcon, backgroundStyle]}>
            <Icon name={icon} size={14} tone={tone} />
            {text}
        </View>
    );
}

const styles = StyleSheet.create({
    withIcon: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
    pill: {
        flexShrink: 0,
        maxWidth: '100%',
        paddingHorizontal: 11,
        paddingVertical: 6,
        borderRadius: radii.pill,
    },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useToneBackgroundStyle, type IconName, type Tone } from '@/src/theme';
import AppText from './AppText';
import Icon from './Icon';

type Props = { label: string; tone?: Tone; icon?: IconName };

export default function Pill({ label, tone = 'gold', icon }: Props): ReactNode {
    const backgroundStyle = useToneBackgroundStyle(tone);
    return (
        <View style={[styles.pill, backgroundStyle]}>
            {icon ? <Icon name={icon} size={14} tone={tone} /> : null}
            <AppText variant="small" tone={tone} maxFontSizeMultiplier={1.5}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xxs,
        maxWidth: '100%',
        paddingHorizontal: 11,
        paddingVertical: 6,
        borderRadius: radii.pill,
    },
});

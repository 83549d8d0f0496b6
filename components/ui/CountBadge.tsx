import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, useColors } from '@/src/theme';
import AppText from './AppText';

type Props = { count: number; style?: StyleProp<ViewStyle> };

export default function CountBadge({ count, style }: Props): ReactNode {
    const backgroundColor = useColors().tones.danger.text;
    if (count === 0) return null;
    return (
        <View style={[styles.badge, { backgroundColor }, style]}>
            <AppText variant="small" color="card" maxFontSizeMultiplier={1.3}>
                {count > 99 ? '99+' : count}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        minWidth: 20,
        minHeight: 20,
        paddingHorizontal: 5,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
});

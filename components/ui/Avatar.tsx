import { getInitials } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useColors } from '@/src/theme';
import AppText from './AppText';

type Props = { name: string; size?: number; variant?: 'gold' | 'well' };

export default function Avatar({ name, size = 40, variant = 'well' }: Props): ReactNode {
    const colors = useColors();
    return (
        <View
            aria-hidden
            style={[styles.avatar, { width: size, height: size, backgroundColor: colors[variant] }]}
        >
            <AppText
                variant="small"
                color={variant === 'gold' ? 'onGold' : 'accent'}
                maxFontSizeMultiplier={1}
                style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
            >
                {getInitials(name)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: { borderRadius: radii.card, alignItems: 'center', justifyContent: 'center' },
});

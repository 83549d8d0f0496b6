import { getInitials } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, mapStyles, radii } from '@/src/theme';
import AppText from './AppText';

const SIZES = { small: 34, regular: 40, large: 60 };

type Props = { name: string; size?: keyof typeof SIZES; variant?: 'gold' | 'well' };

export default function Avatar({ name, size = 'regular', variant = 'well' }: Props): ReactNode {
    const styles = useStyles();
    return (
        <View aria-hidden style={[styles.avatar, styles[variant], boxStyles[size]]}>
            <AppText
                variant="small"
                color={variant === 'gold' ? 'onGold' : 'accent'}
                maxFontSizeMultiplier={1}
                style={textStyles[size]}
            >
                {getInitials(name)}
            </AppText>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    avatar: { borderRadius: radii.card, alignItems: 'center', justifyContent: 'center' },
    gold: { backgroundColor: colors.gold },
    well: { backgroundColor: colors.well },
}));

const boxStyles = StyleSheet.create(mapStyles(SIZES, (size) => ({ width: size, height: size })));
const textStyles = StyleSheet.create(
    mapStyles(SIZES, (size) => ({ fontSize: size * 0.36, lineHeight: size * 0.5 })),
);

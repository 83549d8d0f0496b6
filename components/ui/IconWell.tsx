import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useColors, type IconName, type Tone } from '@/src/theme';
import AppText from './AppText';
import Icon from './Icon';

type Props = {
    icon?: IconName;
    /** Shown instead of an icon: a lesson number or a grade. */
    text?: string | number;
    tone?: Tone;
    small?: boolean;
};

export default function IconWell({ icon, text, tone = 'gold', small }: Props): ReactNode {
    const backgroundColor = useColors().tones[tone].background;
    return (
        <View style={[styles.well, small && styles.small, { backgroundColor }]}>
            {icon ? (
                <Icon name={icon} tone={tone} size={small ? 15 : 20} />
            ) : (
                <AppText variant={small ? 'captionStrong' : 'heading'} tone={tone}>
                    {text}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    well: {
        minWidth: 40,
        minHeight: 40,
        paddingHorizontal: 4,
        borderRadius: radii.well,
        alignItems: 'center',
        justifyContent: 'center',
    },
    small: { minWidth: 26, minHeight: 26, borderRadius: 8 },
});

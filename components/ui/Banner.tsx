import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColors, type IconName, type Tone } from '@/src/theme';
import { useAnnouncement } from '@/src/utils/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

type Props = { message: string; tone?: Tone; icon?: IconName; children?: ReactNode };

export default function Banner({
    message,
    tone = 'warning',
    icon = 'information-outline',
    children,
}: Props): ReactNode {
    const backgroundColor = useColors().tones[tone].background;
    const isAlert = tone === 'danger';
    useAnnouncement(isAlert ? message : undefined);
    return (
        <View role={isAlert ? 'alert' : 'status'} style={[styles.banner, { backgroundColor }]}>
            <View style={styles.line}>
                <Icon name={icon} size={18} tone={tone} />
                <AppText variant="captionStrong" tone={tone}>
                    {message}
                </AppText>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingVertical: 10,
        borderRadius: radii.control,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColors, type IconName } from '@/src/theme';
import AppText from './AppText';
import Button, { type ButtonProps } from './Button';
import Card from './Card';
import Icon from './Icon';

type Props = { icon: IconName; title: string; message?: string; action?: ButtonProps };

export default function EmptyState({ icon, title, message, action }: Props): ReactNode {
    const colors = useColors();
    return (
        <Card style={styles.card}>
            <View style={[styles.ring, { borderColor: colors.border }]}>
                <View style={[styles.well, { backgroundColor: colors.well }]}>
                    <Icon name={icon} size={30} color="accent" />
                </View>
            </View>
            <AppText variant="heading" align="center">
                {title}
            </AppText>
            {message ? (
                <AppText color="muted" align="center" style={styles.message}>
                    {message}
                </AppText>
            ) : null}
            {action ? <Button {...action} style={styles.action} /> : null}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        alignItems: 'center',
        gap: spacing.xs,
        paddingVertical: spacing.xxl,
        paddingHorizontal: spacing.xl,
    },
    ring: {
        padding: spacing.xs,
        marginBottom: spacing.xxs,
        borderWidth: 1,
        borderRadius: radii.pill,
    },
    well: {
        width: 64,
        height: 64,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    message: { maxWidth: 420 },
    action: { marginTop: spacing.xs },
});

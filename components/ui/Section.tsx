import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '@/src/theme';
import AppText from './AppText';
import Touchable from './Touchable';

type Props = {
    title: string;
    action?: { label: string; onPress: () => void };
    children?: ReactNode;
};

export default function Section({ title, action, children }: Props): ReactNode {
    return (
        <View style={styles.section}>
            <View style={styles.header}>
                <AppText variant="heading" role="heading" aria-level={2}>
                    {title}
                </AppText>
                {action ? (
                    <Touchable
                        onPress={action.onPress}
                        aria-label={`${title}: ${action.label}`}
                        style={styles.action}
                    >
                        <AppText variant="captionStrong" color="accent" align="right">
                            {action.label}
                        </AppText>
                    </Touchable>
                ) : null}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: 10, paddingTop: spacing.xxs },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        flexWrap: 'wrap',
        columnGap: spacing.sm,
        rowGap: spacing.xxs,
    },
    action: {
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        maxWidth: '100%',
        marginVertical: -10,
        justifyContent: 'center',
    },
});

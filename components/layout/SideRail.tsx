import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '@/components/ui/AppText';
import BellMark from '@/components/ui/BellMark';
import HeroBackground from '@/components/ui/HeroBackground';
import { useI18n } from '@/src/i18n/context';
import { spacing, useColors } from '@/src/theme';
import Row from './Row';

type Props = { children: ReactNode; footer: ReactNode };

export default function SideRail({ children, footer }: Props): ReactNode {
    const { t } = useI18n();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    return (
        <View
            style={[
                styles.rail,
                { backgroundColor: colors.heroEnd, borderColor: colors.heroControl },
            ]}
        >
            <HeroBackground ringCenter={{ left: 40, top: 44 + insets.top }} />
            <View
                style={[
                    styles.content,
                    { marginTop: insets.top, marginBottom: insets.bottom, marginLeft: insets.left },
                ]}
            >
                <Row gap="sm">
                    <BellMark size={40} />
                    <AppText variant="title" color="heroText">
                        {t('common.appName')}
                    </AppText>
                </Row>
                <View role="tablist" style={styles.tabs}>
                    {children}
                </View>
                {footer}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    rail: { borderRightWidth: 1, overflow: 'hidden' },
    content: {
        flex: 1,
        width: 232,
        gap: spacing.xl,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xl,
    },
    tabs: { flex: 1, gap: spacing.xxs },
});

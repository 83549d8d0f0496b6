import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '@/src/i18n/context';
import { radii, spacing, useColors } from '@/src/theme';
import FormScrollView from '../layout/FormScrollView';
import KeyboardArea from '../layout/KeyboardArea';
import AppText from '../ui/AppText';
import BellMark from '../ui/BellMark';
import Card from '../ui/Card';
import HeroBackground from '../ui/HeroBackground';

const MARK_SIZE = 96;
// The height of the brand with the sign-in form. Centring on it keeps the mark still between forms.
const TYPICAL_CONTENT_HEIGHT = 690;

type Props = { ministryName?: string; children: ReactNode; footer: ReactNode };

/** The navy frame of the screens before a school is linked: the brand above one card. */
export default function BrandLayout({ ministryName, children, footer }: Props): ReactNode {
    const { t } = useI18n();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const freeHeight =
        useWindowDimensions().height - insets.top - insets.bottom - TYPICAL_CONTENT_HEIGHT;
    const paddingTop = Math.max(freeHeight / 2, spacing.xl);
    const paddingBottom = insets.bottom + spacing.md;

    return (
        <KeyboardArea style={[styles.screen, { backgroundColor: colors.heroEnd }]}>
            <HeroBackground
                ringCenter={{ left: '50%', top: insets.top + paddingTop + MARK_SIZE / 2 }}
            />
            <FormScrollView
                style={{ marginTop: insets.top }}
                contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
            >
                <View style={styles.brand}>
                    <BellMark size={MARK_SIZE} />
                    <AppText variant="figure" color="heroText" role="heading" style={styles.name}>
                        {t('common.appName')}
                    </AppText>
                    <AppText variant="label" color="gold" align="center">
                        {t('account.tagline')}
                    </AppText>
                    <AppText color="heroMuted" align="center">
                        {ministryName ?? ' '}
                    </AppText>
                </View>
                <Card style={styles.card}>{children}</Card>
                {footer}
            </FormScrollView>
        </KeyboardArea>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden' },
    content: {
        width: '100%',
        maxWidth: 452,
        alignSelf: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
    },
    brand: { alignItems: 'center', gap: spacing.xxs, marginBottom: spacing.sm },
    name: { marginTop: spacing.sm },
    card: { padding: spacing.lg, paddingBottom: spacing.xs, borderRadius: radii.sheet },
});

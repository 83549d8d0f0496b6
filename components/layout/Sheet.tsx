import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '@/components/ui/AppText';
import RoundButton from '@/components/ui/RoundButton';
import { useI18n } from '@/src/i18n/context';
import { radii, spacing, useColors, useIsWide } from '@/src/theme';
import { isMotionReduced } from '@/src/utils/reducedMotion';
import FormScrollView from './FormScrollView';
import KeyboardArea from './KeyboardArea';
import SheetLayer from './SheetLayer';

const ENTRY_OFFSET = 40;
const ENTRY_DURATION_MS = 160;
// The header does not scroll, so it grows only enough to stay larger than body text at 200%.
const MAX_HEADER_FONT_SCALE = 1.5;

export type SheetProps = {
    title: string;
    eyebrow?: string;
    onClose: () => void;
    children: ReactNode;
    footer?: ReactNode;
};

function SheetContent({ title, eyebrow, onClose, children, footer }: SheetProps): ReactNode {
    const { t } = useI18n();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const isWide = useIsWide();
    const [translateY] = useState(() => new Animated.Value(isMotionReduced() ? 0 : ENTRY_OFFSET));

    useEffect(() => {
        Animated.timing(translateY, {
            toValue: 0,
            duration: ENTRY_DURATION_MS,
            useNativeDriver: Platform.OS !== 'web',
        }).start();
    }, [translateY]);

    const paddingBottom = Math.max(insets.bottom, spacing.md);
    const panelStyle = {
        backgroundColor: colors.card,
        borderColor: colors.border,
        marginTop: insets.top + spacing.xl,
        paddingBottom,
        transform: [{ translateY }],
    };
    return (
        <KeyboardArea
            bottomInset={paddingBottom - spacing.md}
            style={[styles.overlay, isWide && styles.centered, { backgroundColor: colors.scrim }]}
        >
            <View
                style={StyleSheet.absoluteFill}
                onStartShouldSetResponder={() => true}
                onResponderRelease={() => onClose()}
            />
            <Animated.View
                onAccessibilityEscape={onClose}
                style={[styles.panel, isWide && styles.dialog, panelStyle]}
            >
                <View style={styles.header}>
                    <View style={styles.titles}>
                        {eyebrow ? (
                            <AppText
                                variant="label"
                                color="accent"
                                numberOfLines={2}
                                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                            >
                                {eyebrow}
                            </AppText>
                        ) : null}
                        <AppText
                            variant="title"
                            role="heading"
                            aria-level={2}
                            numberOfLines={4}
                            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                        >
                            {title}
                        </AppText>
                    </View>
                    <RoundButton
                        icon="close"
                        variant="well"
                        label={t('common.close')}
                        onPress={onClose}
                    />
                </View>
                <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
                {footer ? <View style={styles.footer}>{footer}</View> : null}
            </Animated.View>
        </KeyboardArea>
    );
}

/** A bottom sheet on a phone and a dialog on a wide screen. It is open while it is mounted. */
export default function Sheet(props: SheetProps): ReactNode {
    return (
        <SheetLayer aria-label={props.title} onRequestClose={props.onClose}>
            <SheetContent {...props} />
        </SheetLayer>
    );
}

const styles = StyleSheet.create({
    overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
    centered: { justifyContent: 'center' },
    panel: {
        flexShrink: 1,
        width: '100%',
        maxWidth: 560,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
    },
    dialog: { marginBottom: spacing.xl, borderRadius: radii.sheet, borderWidth: 1 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        padding: spacing.lg,
        paddingBottom: spacing.xs,
    },
    titles: { flex: 1 },
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
    footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

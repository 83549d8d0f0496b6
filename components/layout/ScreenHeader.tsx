import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '@/components/ui/AppText';
import { spacing, TOUCH_TARGET, useColors } from '@/src/theme';
import ContentColumn from './ContentColumn';

type Props = {
    title: string;
    eyebrow?: string;
    left?: ReactNode;
    right?: ReactNode;
    wide?: boolean;
};

export default function ScreenHeader({ title, eyebrow, left, right, wide }: Props): ReactNode {
    const colors = useColors();
    const paddingTop = Math.max(useSafeAreaInsets().top + spacing.xs, spacing.xl);
    return (
        <LinearGradient colors={[colors.wash, colors.page]} style={{ paddingTop }}>
            <ContentColumn wide={wide} style={styles.row}>
                <View style={styles.side}>{left}</View>
                <View style={styles.titles}>
                    {eyebrow ? (
                        <AppText
                            variant="label"
                            color="washAccent"
                            numberOfLines={2}
                            align="center"
                            maxFontSizeMultiplier={1.3}
                        >
                            {eyebrow}
                        </AppText>
                    ) : null}
                    <AppText
                        variant="title"
                        role="heading"
                        align="center"
                        maxFontSizeMultiplier={1.3}
                    >
                        {title}
                    </AppText>
                </View>
                <View style={styles.side}>{right}</View>
            </ContentColumn>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
    side: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
    titles: { flex: 1, gap: 2 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
    radii,
    typography,
    useFontScale,
    useToneBackgroundStyle,
    type IconName,
    type Tone,
} from '@/src/theme';
import AppText from './AppText';
import Icon from './Icon';

const SMALL_SIZE = 26;
const SMALL_RADIUS = 8;

type Props = {
    icon?: IconName;
    /** Shown instead of an icon: a lesson number or a grade. */
    text?: string | number;
    tone?: Tone;
    small?: boolean;
};

/** The padding that makes one line of text SMALL_SIZE high. */
function getSmallTextPadding(fontScale: number): number {
    return Math.max(0, SMALL_SIZE - typography.captionStrong.lineHeight * fontScale) / 2;
}

/** A single node, because a list of grades has hundreds of them. */
function SmallTextWell({ text, tone }: { text: Props['text']; tone: Tone }): ReactNode {
    const backgroundStyle = useToneBackgroundStyle(tone);
    const fontScale = useFontScale();
    return (
        <AppText
            variant="captionStrong"
            tone={tone}
            align="center"
            style={[
                styles.smallText,
                backgroundStyle,
                fontScale !== 1 && { paddingVertical: getSmallTextPadding(fontScale) },
            ]}
        >
            {text}
        </AppText>
    );
}

export default function IconWell({ icon, text, tone = 'gold', small }: Props): ReactNode {
    const backgroundStyle = useToneBackgroundStyle(tone);
    if (small && !icon) return <SmallTextWell text={text} tone={tone} />;
    return (
        <View style={[styles.well, small && styles.small, backgroundStyle]}>
            {icon ? (
                <Icon name={icon} tone={tone} size={small ? 15 : undefined} />
            ) : (
                <AppText variant="heading" tone={tone}>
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
    small: { minWidth: SMALL_SIZE, minHeight: SMALL_SIZE, borderRadius: SMALL_RADIUS },
    smallText: {
        flexShrink: 0,
        minWidth: SMALL_SIZE,
        paddingHorizontal: 4,
        paddingVertical: getSmallTextPadding(1),
        borderRadius: SMALL_RADIUS,
    },
});

import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import {
    fonts,
    MAX_FONT_SCALE,
    radii,
    scaleTextStyle,
    spacing,
    TOUCH_TARGET,
    useColors,
} from '@/src/theme';

const BORDER_WIDTH = 1;
// A phone's input grows with its text; a browser's has to be given a height.
const NEEDS_HEIGHT = Platform.OS === 'web';

type Props = { value: string; onChange: (text: string) => void };

export default function MessageBox({ value, onChange }: Props): ReactNode {
    const { t } = useI18n();
    const colors = useColors();
    const [contentHeight, setContentHeight] = useState(0);
    // Measuring forces a layout, which an empty box does not need.
    const isMeasured = NEEDS_HEIGHT && value !== '';
    const height = isMeasured ? contentHeight + 2 * BORDER_WIDTH : undefined;
    return (
        <TextInput
            multiline
            numberOfLines={NEEDS_HEIGHT ? 1 : undefined}
            aria-label={t('messages.message')}
            placeholder={t('messages.message')}
            placeholderTextColor={colors.muted}
            cursorColor={colors.selected}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={value}
            onChangeText={onChange}
            onContentSizeChange={
                isMeasured
                    ? (event) => setContentHeight(event.nativeEvent.contentSize.height)
                    : undefined
            }
            style={scaleTextStyle(
                [styles.input, { height, color: colors.text, borderColor: colors.inputBorder }],
                MAX_FONT_SCALE,
            )}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        maxHeight: 132,
        paddingHorizontal: spacing.md,
        paddingTop: 10,
        paddingBottom: 10,
        borderRadius: radii.card,
        borderWidth: BORDER_WIDTH,
        fontFamily: fonts.medium,
        fontSize: 16,
    },
});

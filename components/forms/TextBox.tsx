import { useState, type ComponentPropsWithRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import {
    CONTROL_HEIGHT,
    fonts,
    MAX_FONT_SCALE,
    radii,
    scaleTextStyle,
    spacing,
    TOUCH_TARGET,
    useColors,
    type IconName,
} from '@/src/theme';

// Applied inline, so that in a browser it replaces the page's focus ring.
const FOCUS_OUTLINE = { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 } as const;

export type TextBoxProps = ComponentPropsWithRef<typeof TextInput> & {
    /** The accessible name. */
    label: string;
    icon?: IconName;
    /** A round button inside the right edge. */
    action?: ReactNode;
    error?: boolean;
};

/** Paper's TextInput is not used, because importing it bundles the complete icon font. */
export default function TextBox({
    label,
    icon,
    action,
    error,
    style,
    onFocus,
    onBlur,
    ...props
}: TextBoxProps): ReactNode {
    const colors = useColors();
    const [isFocused, setIsFocused] = useState(false);
    const validBorderColor = isFocused ? colors.selected : colors.inputBorder;
    const borderColor = error ? colors.tones.danger.text : validBorderColor;
    const inputStyle = [
        styles.input,
        props.multiline ? styles.multiline : styles.singleLine,
        {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor,
        },
        isFocused && { ...FOCUS_OUTLINE, outlineColor: borderColor },
        icon && styles.afterIcon,
        action ? styles.beforeAction : null,
        style,
    ];
    return (
        <View style={styles.box}>
            <TextInput
                aria-label={label}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                placeholderTextColor={colors.muted}
                cursorColor={colors.selected}
                {...props}
                onFocus={(event) => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                style={scaleTextStyle(inputStyle, MAX_FONT_SCALE)}
            />
            {icon ? (
                <View style={styles.icon}>
                    <Icon name={icon} color="muted" />
                </View>
            ) : null}
            {action ? <View style={styles.action}>{action}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    box: { justifyContent: 'center' },
    input: {
        paddingLeft: spacing.md,
        paddingRight: spacing.md,
        borderRadius: radii.control,
        borderWidth: 1,
        fontFamily: fonts.medium,
        fontSize: 16,
    },
    singleLine: { height: CONTROL_HEIGHT, paddingVertical: 0 },
    // Past maxHeight the text scrolls inside the box, so the whole box fits above the keyboard.
    multiline: {
        minHeight: 104,
        maxHeight: 168,
        paddingTop: spacing.sm,
        paddingBottom: spacing.sm,
        textAlignVertical: 'top',
    },
    afterIcon: { paddingLeft: TOUCH_TARGET },
    beforeAction: { paddingRight: CONTROL_HEIGHT },
    icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
    action: { position: 'absolute', right: spacing.xxs },
});

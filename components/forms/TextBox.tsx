import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import Icon from '@/components/ui/Icon';
import {
    CONTROL_HEIGHT,
    MAX_FONT_SCALE,
    radii,
    scaleTextStyle,
    spacing,
    TOUCH_TARGET,
    type IconName,
} from '@/src/theme';

export type TextBoxProps = Omit<TextInputProps, 'label'> & {
    /** The accessible name. */
    label: string;
    icon?: IconName;
    /** A round button inside the right edge. */
    action?: ReactNode;
};

export default function TextBox({ label, icon, action, style, ...props }: TextBoxProps): ReactNode {
    return (
        <View style={styles.box}>
            <TextInput
                mode="outlined"
                aria-label={label}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                {...props}
                style={scaleTextStyle(
                    [styles.input, props.multiline ? styles.multiline : styles.singleLine, style],
                    MAX_FONT_SCALE,
                )}
                outlineStyle={styles.outline}
                contentStyle={[icon && styles.afterIcon, action ? styles.beforeAction : null]}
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
    input: { fontSize: 16 },
    singleLine: { height: CONTROL_HEIGHT },
    multiline: { minHeight: 104 },
    outline: { borderRadius: radii.control },
    afterIcon: { marginLeft: TOUCH_TARGET - spacing.md },
    beforeAction: { marginRight: CONTROL_HEIGHT - spacing.md },
    icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
    action: { position: 'absolute', right: spacing.xxs },
});

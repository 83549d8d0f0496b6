import type { ReactNode } from 'react';
import {
    Platform,
    Pressable,
    StyleSheet,
    type PressableProps,
    type Role,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { getKeyboardPressProps } from './keyboardPress';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
    style?: StyleProp<ViewStyle>;
    onPress: () => void;
};

/** VoiceOver has no trait for a tab and would read it as plain text. */
function getPlatformRole(role: Role = 'button'): Role {
    return role === 'tab' && Platform.OS === 'ios' ? 'button' : role;
}

export default function Touchable({ style, onPress, ...props }: Props): ReactNode {
    return (
        <Pressable
            {...getKeyboardPressProps(props, onPress)}
            {...props}
            role={getPlatformRole(props.role)}
            onPress={() => onPress()}
            style={({ pressed }) => [
                style,
                pressed && styles.pressed,
                props.disabled && styles.disabled,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.45 },
});

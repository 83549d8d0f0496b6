import type { ReactNode } from 'react';
import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { getKeyboardPressProps } from './keyboardPress';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
    style?: StyleProp<ViewStyle>;
    onPress: () => void;
};

export default function Touchable({ style, onPress, ...props }: Props): ReactNode {
    return (
        <Pressable
            role="button"
            {...getKeyboardPressProps(props, onPress)}
            {...props}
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

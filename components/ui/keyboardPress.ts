import type { PressableProps } from 'react-native';

/** A phone's Pressable handles a hardware keyboard for every role. */
export function getKeyboardPressProps(_props: PressableProps, _onPress: () => void): object {
    return {};
}

import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

const SPACE_KEY_ROLES: PressableProps['role'][] = ['checkbox', 'radio', 'switch', 'tab'];

/** react-native-web handles the Space key only for the button role. */
export function getKeyboardPressProps(
    { role, disabled }: PressableProps,
    onPress: () => void,
): object {
    if (disabled || !SPACE_KEY_ROLES.includes(role)) return {};
    return {
        onKeyDown(event: KeyboardEvent): void {
            if (event.key !== ' ') return;
            event.preventDefault();
            if (!event.repeat) onPress();
        },
    };
}

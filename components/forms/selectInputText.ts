import type { TextInput } from 'react-native';

/**
 * Replaces `selectTextOnFocus`, which can select characters typed after the focus: Android selects
 * on the next layout, and react-native-web on a timer.
 */
export function selectInputText(input: TextInput, text: string): void {
    input.setSelection(0, text.length);
}

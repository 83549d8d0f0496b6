import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** `bottomInset` is the empty space that the content ends with, which the keyboard may cover. */
type Props = ViewProps & { bottomInset?: number };

/** Shrinks above the keyboard. Android needs this too, since an edge-to-edge window never resizes. */
export default function KeyboardArea({ bottomInset = 0, ...props }: Props): ReactNode {
    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} {...props} />
    );
}

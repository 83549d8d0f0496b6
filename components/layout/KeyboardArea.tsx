import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Shrinks above the keyboard. Android needs this too, since an edge-to-edge window never resizes. */
export default function KeyboardArea(props: ViewProps): ReactNode {
    return <KeyboardAvoidingView behavior="padding" {...props} />;
}

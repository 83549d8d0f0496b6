import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

type Props = { children: ReactNode };

export default function InputProviders({ children }: Props): ReactNode {
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
    );
}

import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True when a tab bar below the screen already keeps clear of the home indicator. */
export const AboveTabBarContext = createContext(false);

/** The height that a screen leaves empty for the home indicator. */
export function useBottomInset(): number {
    const insets = useSafeAreaInsets();
    return use(AboveTabBarContext) ? 0 : insets.bottom;
}

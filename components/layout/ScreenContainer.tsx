import type { ReactNode } from 'react';
import { createThemedStyles } from '@/src/theme';
import { useBottomInset } from './bottomInset';
import KeyboardArea from './KeyboardArea';

type Props = { children: ReactNode };

/** The root view of a screen. It must contain a ScreenBody, which renders the bottom inset. */
export default function ScreenContainer({ children }: Props): ReactNode {
    const styles = useStyles();
    const bottomInset = useBottomInset();
    return (
        <KeyboardArea bottomInset={bottomInset} style={styles.container}>
            {children}
        </KeyboardArea>
    );
}

const useStyles = createThemedStyles((colors) => ({
    container: { flex: 1, backgroundColor: colors.page },
}));

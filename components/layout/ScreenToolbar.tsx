import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ContentColumn from './ContentColumn';

type Props = { children: ReactNode; wide?: boolean };

/** Stays visible above a ScreenBody. */
export default function ScreenToolbar({ children, wide }: Props): ReactNode {
    return (
        <ContentColumn wide={wide} style={styles.toolbar}>
            {children}
        </ContentColumn>
    );
}

const styles = StyleSheet.create({
    toolbar: { paddingBottom: 10 },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '@/src/theme';
import ActionBar from './ActionBar';
import { useBottomInset } from './bottomInset';
import ContentColumn from './ContentColumn';
import FormScrollView from './FormScrollView';
import RefreshArea from './RefreshArea';

export type ScreenBodyProps = {
    children: ReactNode;
    /** Stays visible below the scrolling content and above the keyboard. */
    footer?: ReactNode;
    /** False when a child, such as a VirtualList, does the scrolling. */
    scroll?: boolean;
    /** Uses the full width of a desktop window. */
    wide?: boolean;
};

type Props = ScreenBodyProps & { scrollingHeader?: ReactNode };

export default function ScreenBody({
    children,
    scrollingHeader,
    footer,
    scroll = true,
    wide,
}: Props): ReactNode {
    const styles = useStyles();
    const bottomInset = useBottomInset();
    return (
        <>
            {scroll ? (
                <FormScrollView tabIndex={0} refreshControl={<RefreshArea />}>
                    {scrollingHeader}
                    <ContentColumn wide={wide} style={styles.scrollContent}>
                        {children}
                    </ContentColumn>
                </FormScrollView>
            ) : (
                <ContentColumn wide={wide} style={styles.fill}>
                    {children}
                </ContentColumn>
            )}
            {footer ? (
                <View style={styles.footer}>
                    <ContentColumn wide={wide}>
                        {wide ? <ActionBar>{footer}</ActionBar> : footer}
                    </ContentColumn>
                </View>
            ) : null}
            {bottomInset > 0 ? (
                <View style={[{ height: bottomInset }, footer ? styles.footerInset : null]} />
            ) : null}
        </>
    );
}

const useStyles = createThemedStyles((colors) => ({
    fill: { flex: 1 },
    scrollContent: { paddingTop: 2, paddingBottom: spacing.xl },
    footer: {
        paddingVertical: spacing.sm,
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    footerInset: { backgroundColor: colors.card },
}));

import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useColors } from '@/src/theme';
import ContentColumn from './ContentColumn';
import FormScrollView from './FormScrollView';
import KeyboardArea from './KeyboardArea';
import RefreshArea from './RefreshArea';

/** True when a tab bar below the screen already keeps clear of the home indicator. */
export const AboveTabBarContext = createContext(false);

export type ScreenBodyProps = {
    children: ReactNode;
    /** Stays visible above the scrolling content. */
    toolbar?: ReactNode;
    /** Stays visible below the scrolling content and above the keyboard. */
    footer?: ReactNode;
    /** False when a child, such as a VirtualList, does the scrolling. */
    scroll?: boolean;
    /** Uses the full width of a desktop window. */
    wide?: boolean;
};

type Props = ScreenBodyProps & { header?: ReactNode; scrollingHeader?: ReactNode };

export default function ScreenLayout({
    children,
    header,
    scrollingHeader,
    toolbar,
    footer,
    scroll = true,
    wide,
}: Props): ReactNode {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const bottomInset = use(AboveTabBarContext) ? 0 : insets.bottom;
    return (
        <KeyboardArea
            bottomInset={bottomInset}
            style={[styles.fill, { backgroundColor: colors.page }]}
        >
            {header}
            {toolbar ? (
                <ContentColumn wide={wide} style={styles.toolbar}>
                    {toolbar}
                </ContentColumn>
            ) : null}
            {scroll ? (
                <FormScrollView
                    tabIndex={0}

                    refreshControl={<RefreshArea />}
                >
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
                <View
                    style={[
                        styles.footer,
                        { backgroundColor: colors.card, borderColor: colors.border },
                    ]}
                >
                    <ContentColumn wide={wide}>{footer}</ContentColumn>
                </View>
            ) : null}
            <View
                style={{ height: bottomInset, backgroundColor: footer ? colors.card : colors.page }}
            />
        </KeyboardArea>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    toolbar: { paddingBottom: 10 },
    scrollContent: { paddingTop: 2, paddingBottom: spacing.xl },
    footer: { paddingVertical: spacing.sm, borderTopWidth: 1 },
});

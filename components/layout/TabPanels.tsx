import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props<Tab extends string> = { selectedTab: Tab; panels: Record<Tab, ReactNode> };

/** Shows the panel of `selectedTab`. Unmounting a long panel is slow, so the previous one is hidden first. */
export default function TabPanels<Tab extends string>({
    selectedTab,
    panels,
}: Props<Tab>): ReactNode {
    const previousTab = useDeferredValue(selectedTab);
    const mountedTabs = previousTab === selectedTab ? [selectedTab] : [previousTab, selectedTab];
    return mountedTabs.map((tab) => (
        <View key={tab} style={tab === selectedTab ? styles.visible : styles.hidden}>
            {panels[tab]}
        </View>
    ));
}

const styles = StyleSheet.create({
    visible: { flex: 1 },
    hidden: { display: 'none' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/src/theme';

type Props = { children: ReactNode };

export default function TabBar({ children }: Props): ReactNode {
    const colors = useColors();
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, 10);
    return (
        <View
            role="tablist"
            style={[
                styles.bar,
                { backgroundColor: colors.card, borderColor: colors.border, paddingBottom },
            ]}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderTopWidth: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET, useColors } from '@/src/theme';
import AppText from './AppText';
import type { Option } from './option';
import Touchable from './Touchable';

type Props<Value> = {
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
};

export default function SegmentedControl<Value extends string | number>({
    options,
    value,
    onChange,
}: Props<Value>): ReactNode {
    const colors = useColors();
    return (
        <View
            role="tablist"
            style={[styles.track, { backgroundColor: colors.card, borderColor: colors.border }]}
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, isSelected && { backgroundColor: colors.selected }]}
                    >
                        <AppText
                            variant="strong"
                            color={isSelected ? 'onSelected' : 'muted'}
                            align="center"
                            style={styles.label}
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: 25, borderWidth: 1 },
    segment: {
        flexGrow: 1,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.pill,
        justifyContent: 'center',
    },
    label: { fontSize: 14 },
});

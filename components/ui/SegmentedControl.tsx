import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET, useColors, useFontScale } from '@/src/theme';
import AppText from './AppText';
import type { Option } from './option';
import Touchable from './Touchable';

// An upper estimate for the label's font, whose Cyrillic letters are the widest.
const CHARACTER_WIDTH = 8.8;
const TRACK_INSET = 3;
// The control stays on screen above the content, so it should not grow to several rows.
const MAX_LABEL_SCALE = 1.4;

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
    const fontScale = Math.min(useFontScale(), MAX_LABEL_SCALE);
    const windowWidth = useWindowDimensions().width;
    const [trackWidth, setTrackWidth] = useState(windowWidth - 2 * spacing.md);
    const maxLabelLength = Math.max(...options.map(({ label }) => label.length));
    const hasEqualWidths =
        maxLabelLength * CHARACTER_WIDTH * fontScale + 2 * spacing.xxs <=
        (trackWidth - 2 * TRACK_INSET) / options.length;

    return (
        <View
            role="tablist"
            onLayout={({ nativeEvent: { layout } }) =>
                setTrackWidth((width) => layout.width || width)
            }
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
                        style={[
                            styles.segment,
                            hasEqualWidths && styles.equalSegment,
                            isSelected && { backgroundColor: colors.selected },
                        ]}
                    >
                        <AppText
                            variant="strong"
                            color={isSelected ? 'onSelected' : 'muted'}
                            align="center"
                            maxFontSizeMultiplier={MAX_LABEL_SCALE}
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
    equalSegment: { flexBasis: 0, paddingHorizontal: spacing.xxs },
    label: { fontSize: 14 },
});

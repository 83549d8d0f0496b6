import { isForWholeClass, type SlotDetails } from '@zvono/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import { useI18n } from '@/src/i18n/context';
import {
    CONTROL_HEIGHT,
    createThemedStyles,
    MAX_GRID_FONT_SCALE,
    radii,
    spacing,
    useIsWide,
    useToneBackgroundStyle,
} from '@/src/theme';
import { formatRoom } from '@/src/utils/lessonText';
import { joinDetails } from '@/src/utils/text';
import { abbreviateSubject } from './gridCells';

type Props = {
    label: string;
    slots: SlotDetails[];
    subjectNames: string[];
    hasClash: boolean;
    onPress: () => void;
};

export default function WeekGridCell({
    label,
    slots,
    subjectNames,
    hasClash,
    onPress,
}: Props): ReactNode {
    const { t } = useI18n();
    const styles = useStyles();
    const isWide = useIsWide();
    const regularTone = slots.every(isForWholeClass) ? 'gold' : 'info';
    const backgroundStyle = useToneBackgroundStyle(hasClash ? 'caution' : regularTone);

    if (slots.length === 0) {
        return (
            <Touchable
                aria-label={label}
                onPress={onPress}
                style={[styles.cell, isWide && styles.widePadding, styles.empty]}
            >
                <Icon name="plus" size={16} color="inputBorder" />
            </Touchable>
        );
    }

    const content = joinDetails(
        ...slots.map((slot) => slot.subjectName),
        hasClash && t('timetableSetup.editor.clashes'),
    );
    return (
        <Touchable
            aria-label={`${label}: ${content}`}
            onPress={onPress}
            style={[
                styles.cell,
                isWide && [styles.widePadding, styles.wideContent],
                backgroundStyle,
            ]}
        >
            {hasClash ? <Icon name="alert" size={14} tone="caution" /> : null}
            {slots.map((slot) =>
                isWide ? (
                    <View key={slot.id}>
                        <AppText variant="captionStrong">{slot.subjectName}</AppText>
                        <AppText variant="caption" color="muted">
                            {joinDetails(
                                slot.start,
                                formatRoom(t, slot.room),
                                slot.studentName ?? slot.teacherName,
                            )}
                        </AppText>
                    </View>
                ) : (
                    <AppText
                        key={slot.id}
                        variant="captionStrong"
                        align="center"
                        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                    >
                        {abbreviateSubject(slot.subjectName, subjectNames)}
                    </AppText>
                ),
            )}
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    // Empty and filled cells need the same border and padding to get the same width.
    cell: {
        flex: 1,
        borderWidth: 1,
        borderColor: colors.transparent,
        minHeight: CONTROL_HEIGHT,
        paddingVertical: spacing.xxs,
        borderRadius: radii.well,
        alignItems: 'center',
        justifyContent: 'center',
    },
    widePadding: { paddingHorizontal: 9, paddingVertical: spacing.xs },
    wideContent: { alignItems: 'stretch', gap: spacing.xxs },
    empty: { borderStyle: 'dashed', borderColor: colors.border },
}));

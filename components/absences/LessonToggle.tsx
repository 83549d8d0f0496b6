import type { Absence } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import { radii, spacing, TOUCH_TARGET, useColors } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

type Props = { absence: Absence; checked: boolean; onPress: () => void };

export default function LessonToggle({
    absence: { lessonNo, subjectName },
    checked,
    onPress,
}: Props): ReactNode {
    const { t } = useI18n();
    const colors = useColors();
    return (
        <Touchable
            role="checkbox"
            aria-checked={checked}
            aria-label={joinDetails(t('timetable.lessonNo', { lessonNo }), subjectName)}
            onPress={onPress}
            style={[
                styles.toggle,
                { borderColor: colors.border },
                checked && { backgroundColor: colors.selected },
            ]}
        >
            <AppText variant="strong" color={checked ? 'onSelected' : 'accent'}>
                {lessonNo}
            </AppText>
            <AppText variant="captionStrong" color={checked ? 'onSelected' : 'text'}>
                {subjectName}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    toggle: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        maxWidth: '100%',
        minHeight: TOUCH_TARGET,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.well,
        borderWidth: 1,
    },
});

import { LESSON_NUMBERS, toggleItem } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import FieldFrame from '@/components/forms/FieldFrame';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Touchable from '@/components/ui/Touchable';
import { useI18n } from '@/src/i18n/context';
import { radii, TOUCH_TARGET, useColors } from '@/src/theme';

/** Null stands for the whole day. */
type Props = { value: number[] | null; onChange: (lessonNos: number[] | null) => void };

export default function LessonNumberPicker({ value, onChange }: Props): ReactNode {
    const { t } = useI18n();
    const colors = useColors();
    const selectedNos = value ?? [];

    function toggleLesson(toggledNo: number): void {
        const lessonNos = toggleItem(selectedNos, toggledNo);
        onChange(lessonNos.length > 0 ? lessonNos : null);
    }

    return (
        <FieldFrame
            label={t('messages.excuse.lessonsLabel')}
            hint={t('messages.excuse.lessonsHint')}
        >
            <Row wrap>
                {LESSON_NUMBERS.map((lessonNo) => {
                    const isSelected = selectedNos.includes(lessonNo);
                    return (
                        <Touchable
                            key={lessonNo}
                            role="checkbox"
                            aria-checked={isSelected}
                            aria-label={t('timetable.lessonNo', { lessonNo })}
                            onPress={() => toggleLesson(lessonNo)}
                            style={[
                                styles.lesson,
                                { backgroundColor: isSelected ? colors.selected : colors.well },
                            ]}
                        >
                            <AppText variant="strong" color={isSelected ? 'onSelected' : 'accent'}>
                                {lessonNo}
                            </AppText>
                        </Touchable>
                    );
                })}
            </Row>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    lesson: {
        minWidth: 52,
        minHeight: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.well,
    },
});

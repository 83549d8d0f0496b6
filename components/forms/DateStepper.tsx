import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import RoundButton from '@/components/ui/RoundButton';
import { useI18n } from '@/src/i18n/context';
import { useFontScale } from '@/src/theme';

const MIN_TITLE_WIDTH = 140;

type Props = {
    unit: 'day' | 'week' | 'month';
    title: string;
    subtitle?: string;
    onStep: (direction: -1 | 1) => void;
    /** Adds a button that returns to today. */
    onReset?: () => void;
};

export default function DateStepper({ unit, title, subtitle, onStep, onReset }: Props): ReactNode {
    const { t } = useI18n();
    const fontScale = useFontScale();
    return (
        <Row wrap>
            <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
                <AppText variant="heading" role="heading" aria-level={2} aria-live="polite">
                    {title}
                </AppText>
                {subtitle ? (
                    <AppText variant="caption" color="muted">
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
            <Row gap="xxs">
                {onReset ? (
                    <RoundButton
                        variant="gold"
                        icon="calendar-today"
                        label={t('timetable.stepper.reset')}
                        onPress={onReset}
                    />
                ) : null}
                <RoundButton
                    variant="well"
                    icon="chevron-left"
                    label={t(`timetable.stepper.previous.${unit}`)}
                    onPress={() => onStep(-1)}
                />
                <RoundButton
                    variant="well"
                    icon="chevron-right"
                    label={t(`timetable.stepper.next.${unit}`)}
                    onPress={() => onStep(1)}
                />
            </Row>
        </Row>
    );
}

const styles = StyleSheet.create({
    titles: { flexGrow: 1, flexShrink: 1 },
});

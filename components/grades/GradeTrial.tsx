import { calculateAverage, formatAverage, suggestFinalGrade } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import RoundButton from '@/components/ui/RoundButton';
import StatTile from '@/components/ui/StatTile';
import { useI18n } from '@/src/i18n/context';
import { getGradeTone, radii, spacing, useColors } from '@/src/theme';
import GradePicker from './GradePicker';
import GradeWellRow from './GradeWellRow';

type Props = { realValues: number[] };

/** Shows what the average would be with further grades. Nothing leaves this component. */
export default function GradeTrial({ realValues }: Props): ReactNode {
    const { t, language } = useI18n();
    const colors = useColors();
    const [triedValues, setTriedValues] = useState<number[]>([]);
    const hasTriedValues = triedValues.length > 0;
    const trialAverage = hasTriedValues ? calculateAverage([...realValues, ...triedValues]) : null;
    return (
        <>
            <Row wrap fill aria-live="polite">
                <StatTile
                    label={t('grades.target.realAverage')}
                    value={formatAverage(calculateAverage(realValues), language)}
                />
                <StatTile
                    label={t('grades.target.trialAverage')}
                    value={formatAverage(trialAverage, language)}
                    tone={
                        trialAverage === null
                            ? 'neutral'
                            : getGradeTone(suggestFinalGrade(trialAverage))
                    }
                />
            </Row>
            <Row style={[styles.tried, { borderColor: colors.inputBorder }]}>
                <Column grow>
                    <AppText variant="label" color="muted">
                        {t(hasTriedValues ? 'grades.target.tried' : 'grades.target.tryGrade')}
                    </AppText>
                    {hasTriedValues ? <GradeWellRow values={triedValues} /> : null}
                </Column>
                <RoundButton
                    variant="well"
                    icon="backspace-outline"
                    label={t('grades.target.undo')}
                    disabled={!hasTriedValues}
                    onPress={() => setTriedValues(triedValues.slice(0, -1))}
                />
            </Row>
            <GradePicker
                label={t('grades.target.tryGrade')}
                onSelect={(value) => setTriedValues([...triedValues, value])}
            />
            <Banner tone="info" icon="flask-outline" message={t('grades.target.notReal')} />
        </>
    );
}

const styles = StyleSheet.create({
    tried: {
        minHeight: 68,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.control,
        borderWidth: 1,
        borderStyle: 'dashed',
    },
});

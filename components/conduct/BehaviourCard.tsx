import {
    BEHAVIOUR_GRADE_LABELS,
    BEHAVIOUR_GRADES,
    formatConductValue,
    getBehaviourLevel,
    localizeText,
    type BehaviourEntry,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import HeroCard from '@/components/ui/HeroCard';
import Icon from '@/components/ui/Icon';
import StepMeter from '@/components/ui/StepMeter';
import { useI18n } from '@/src/i18n/context';
import { radii, useColors } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';

const SCALE_ENDS = ['loše', 'primjerno'] as const;

type Props = { entry: BehaviourEntry | undefined };

export default function BehaviourCard({ entry }: Props): ReactNode {
    const { t, language } = useI18n();
    const colors = useColors();
    return (
        <HeroCard>
            <Row gap="md">
                <Column grow gap="xxs">
                    <AppText variant="label" color="gold">
                        {joinDetails(
                            t('conduct.behaviour'),
                            entry && t(`common.periods.${entry.term}`),
                        )}
                    </AppText>
                    <AppText variant="display" color="heroText" maxFontSizeMultiplier={1.2}>
                        {entry ? formatConductValue(entry, language) : t('conduct.notGraded')}
                    </AppText>
                </Column>
                <View style={[styles.badge, { backgroundColor: colors.gold }]}>
                    <Icon
                        name={entry?.value === 'primjerno' ? 'medal' : 'scale-balance'}
                        size={32}
                        color="onGold"
                    />
                </View>
            </Row>
            {entry ? (
                <Column aria-hidden gap="xxs">
                    <StepMeter
                        value={getBehaviourLevel(entry.value)}
                        max={BEHAVIOUR_GRADES.length}
                    />
                    <Row spread>
                        {SCALE_ENDS.map((grade) => (
                            <AppText key={grade} variant="caption" color="heroMuted">
                                {localizeText(BEHAVIOUR_GRADE_LABELS[grade], language)}
                            </AppText>
                        ))}
                    </Row>
                </Column>
            ) : (
                <AppText color="heroMuted">{t('conduct.notGradedHint')}</AppText>
            )}
        </HeroCard>
    );
}

const styles = StyleSheet.create({
    badge: {
        width: 60,
        height: 60,
        borderRadius: radii.card,
        alignItems: 'center',
        justifyContent: 'center',
    },
});

import type { Subject } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Column from '@/components/layout/Column';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import HeroCard from '@/components/ui/HeroCard';
import Icon from '@/components/ui/Icon';
import { useI18n } from '@/src/i18n/context';
import { radii, spacing, useFontScale } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';

const MIN_TEXT_WIDTH = 120;

type Props = { subject: Subject; nextLessonTime?: string; onPress: () => void };

export default function TaughtSubjectCard({ subject, nextLessonTime, onPress }: Props): ReactNode {
    const { t } = useI18n();
    const fontScale = useFontScale();
    const { name, className, wholeClass, studentIds } = subject;
    return (
        <Card onPress={onPress} style={styles.card}>
            <HeroCard style={styles.badge}>
                <AppText variant="heading" color="gold" align="center">
                    {className}
                </AppText>
            </HeroCard>
            <Column style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
                <AppText variant="heading">{name}</AppText>
                <AppText variant="caption" color="muted">
                    {wholeClass
                        ? t('common.wholeClass')
                        : joinDetails(
                              t('classBook.group'),
                              t('common.studentCount', { count: studentIds.length }),
                          )}
                </AppText>
                {nextLessonTime ? (
                    <AppText variant="captionStrong" color="accent">
                        {nextLessonTime}
                    </AppText>
                ) : null}
            </Column>
            <Icon name="chevron-right" />
        </Card>
    );
}

const styles = StyleSheet.create({
    // With large text the name wraps below the badge.
    card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: spacing.sm },
    texts: { flexGrow: 1, flexShrink: 1 },
    badge: {
        minWidth: 64,
        maxWidth: '40%',
        minHeight: 56,
        padding: spacing.xs,
        borderRadius: radii.control,
        justifyContent: 'center',
    },
});

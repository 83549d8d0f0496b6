import type { Subject } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '@/components/layout/Column';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import HeroCard from '@/components/ui/HeroCard';
import Icon from '@/components/ui/Icon';
import { radii, spacing } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';

type Props = { subject: Subject; nextLessonTime?: string; onPress: () => void };

export default function TaughtSubjectCard({ subject, nextLessonTime, onPress }: Props): ReactNode {
    const { t } = useTranslation();
    const { name, className, wholeClass, studentIds } = subject;
    return (
        <Card onPress={onPress} style={styles.card}>
            <HeroCard style={styles.badge}>
                <AppText variant="heading" color="gold" align="center">
                    {className}
                </AppText>
            </HeroCard>
            <Column grow>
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
    card: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
    badge: {
        minWidth: 64,
        maxWidth: '40%',
        minHeight: 56,
        padding: spacing.xs,
        borderRadius: radii.control,
        justifyContent: 'center',
    },
});

import type { ActivityCategory } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColors } from '@/src/theme';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import HeroCard from '../ui/HeroCard';
import Icon from '../ui/Icon';
import { ACTIVITY_STYLES } from './activityStyles';

type Props = {
    category: ActivityCategory;
    eyebrow: string;
    title: string;
    subtitle?: string;
    description?: string;
};

export default function ActivityHero({
    category,
    eyebrow,
    title,
    subtitle,
    description,
}: Props): ReactNode {
    const colors = useColors();
    return (
        <HeroCard>
            <AppText variant="label" color="gold">
                {eyebrow}
            </AppText>
            <Row gap="sm">
                <View style={[styles.badge, { backgroundColor: colors.gold }]}>
                    <Icon name={ACTIVITY_STYLES[category].icon} size={32} color="onGold" />
                </View>
                <View style={styles.titles}>
                    <AppText variant="title" color="heroText" maxFontSizeMultiplier={1.5}>
                        {title}
                    </AppText>
                    {subtitle ? <AppText color="heroMuted">{subtitle}</AppText> : null}
                </View>
            </Row>
            {description ? <AppText color="heroText">{description}</AppText> : null}
        </HeroCard>
    );
}

const styles = StyleSheet.create({
    badge: { padding: spacing.sm, borderRadius: radii.control },
    titles: { flex: 1 },
});

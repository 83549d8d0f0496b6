import type { StudentActivity } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import { radii, spacing, useColors, type IconName } from '@/src/theme';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import { ACTIVITY_STYLES } from './activityStyles';
import { useActivityFormat } from './useActivityFormat';

type Props = { activity: StudentActivity; pills: ReactNode; onPress: () => void };

function IconLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
    return (
        <Row style={styles.line}>
            <Icon name={icon} size={18} color="accent" />
            <AppText variant="captionStrong">{text}</AppText>
        </Row>
    );
}

export default function ActivityCard({ activity, pills, onPress }: Props): ReactNode {
    const { t } = useI18n();
    const { formatSchedule } = useActivityFormat();
    const { icon, tone } = ACTIVITY_STYLES[activity.category];
    const backgroundColor = useColors().tones[tone].background;
    const latestNote = activity.notes.at(0);
    return (
        <Card onPress={onPress} style={styles.card}>
            <Row gap="sm" style={[styles.cover, { backgroundColor }]}>
                <Column grow>
                    <AppText variant="label" tone={tone}>
                        {t(`activities.categories.${activity.category}`)}
                    </AppText>
                    <AppText variant="heading">{activity.name}</AppText>
                </Column>
                <Icon name={icon} size={40} tone={tone} />
            </Row>
            <View style={styles.body}>
                {activity.description && !latestNote ? (
                    <AppText variant="caption" color="muted" numberOfLines={2}>
                        {activity.description}
                    </AppText>
                ) : null}
                <IconLine icon="clock-outline" text={formatSchedule(activity)} />
                <IconLine
                    icon="account-outline"
                    text={activity.leaderName ?? t('activities.noLeader')}
                />
                {latestNote ? <IconLine icon="bullhorn-outline" text={latestNote.title} /> : null}
                {pills ? <Row wrap>{pills}</Row> : null}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: 6, alignItems: 'stretch' },
    cover: { padding: spacing.sm, borderRadius: radii.control },
    body: { gap: spacing.xs, padding: spacing.sm },
    line: { alignItems: 'flex-start' },
});

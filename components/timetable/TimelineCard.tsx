import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import IconWell from '@/components/ui/IconWell';
import { useI18n } from '@/src/i18n/context';
import { spacing, useFontScale } from '@/src/theme';
import { formatTimes } from '@/src/utils/lessonText';
import LessonMarks from './LessonMarks';
import type { TimelineEntry } from './timelineEntries';

const MIN_TEXT_WIDTH = 112;

type Props = {
    entry: TimelineEntry;
    /** Puts the number and the times above the title, for a narrow column or large text. */
    stacked?: boolean;
};

export default function TimelineCard({ entry, stacked }: Props): ReactNode {
    const { t } = useI18n();
    const fontScale = useFontScale();
    const { cancelled, minutesLeft } = entry;
    const well = (
        <IconWell
            small={stacked}
            icon={entry.icon}
            text={entry.lessonNo}
            tone={cancelled ? 'neutral' : 'gold'}
        />
    );
    return (
        <Card highlighted={minutesLeft !== undefined} onPress={entry.onPress} style={styles.card}>
            {stacked ? (
                <Row>
                    {well}
                    <AppText variant="captionStrong" color="muted">
                        {formatTimes(entry)}
                    </AppText>
                </Row>
            ) : null}
            <Row gap="sm">
                {stacked ? null : well}
                <Row wrap gap="xxs" style={styles.body}>
                    <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
                        <AppText
                            variant="strong"
                            color={cancelled ? 'muted' : 'text'}
                            style={cancelled && styles.cancelled}
                        >
                            {entry.title}
                        </AppText>
                        {entry.subtitle ? (
                            <AppText variant="caption" color="muted">
                                {entry.subtitle}
                            </AppText>
                        ) : null}
                        {minutesLeft === undefined ? null : (
                            <AppText variant="captionStrong" tone="success">
                                {t('timetable.minutesLeft', { count: minutesLeft })}
                            </AppText>
                        )}
                    </View>
                    <LessonMarks marks={entry.marks} />
                </Row>
                {entry.onPress && !stacked && entry.marks.length === 0 ? (
                    <Icon name="chevron-right" />
                ) : null}
            </Row>
            {entry.note ? (
                <AppText variant="captionStrong" color="accent">
                    {entry.note}
                </AppText>
            ) : null}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xs, padding: spacing.sm },
    body: { flex: 1 },
    texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
    cancelled: { textDecorationLine: 'line-through' },
});

import { countMinutesBetween } from '@zvono/contract';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import { useI18n } from '@/src/i18n/context';
import { useFontScale } from '@/src/theme';
import TimelineCard from './TimelineCard';
import type { TimelineEntry } from './timelineEntries';

const MIN_LONG_BREAK_MINUTES = 15;
const MAX_LONG_BREAK_MINUTES = 35;
const STACKED_FONT_SCALE = 1.3;
const TIME_COLUMN_WIDTH = 48;

type GapProps = { previous: TimelineEntry; next: TimelineEntry };

function Gap({ previous, next }: GapProps): ReactNode {
    const { t } = useI18n();
    const minutes = countMinutesBetween(previous.end, next.start);
    if (minutes < MIN_LONG_BREAK_MINUTES || previous.cancelled || next.cancelled) return null;
    const isBetweenLessons =
        previous.lessonNo !== undefined && next.lessonNo === previous.lessonNo + 1;
    const isLongBreak = isBetweenLessons && minutes <= MAX_LONG_BREAK_MINUTES;
    return (
        <Row gap="xxs" style={styles.gap}>
            <Icon name={isLongBreak ? 'coffee-outline' : 'clock-outline'} size={15} color="muted" />
            <AppText variant="caption" color="muted">
                {isLongBreak
                    ? t('timetable.longBreak', { minutes })
                    : t('timetable.freeUntil', { time: next.start })}
            </AppText>
        </Row>
    );
}

type Props = {
    entries: TimelineEntry[];
    /** For a narrow column. */
    compact?: boolean;
};

/** One day's entries, with the longer gaps between them. */
export default function Timeline({ entries, compact }: Props): ReactNode {
    const fontScale = useFontScale();
    const isStacked = compact || fontScale > STACKED_FONT_SCALE;
    return (
        <Column gap={isStacked ? 'xs' : 'sm'}>
            {entries.map((entry, index) => (
                <Fragment key={entry.key}>
                    {index > 0 ? <Gap previous={entries[index - 1]} next={entry} /> : null}
                    {isStacked ? (
                        <TimelineCard stacked entry={entry} />
                    ) : (
                        <Row>
                            <Column style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>
                                <AppText
                                    variant="strong"
                                    color={entry.cancelled ? 'muted' : 'text'}
                                >
                                    {entry.start}
                                </AppText>
                                <AppText variant="caption" color="muted">
                                    {entry.end}
                                </AppText>
                            </Column>
                            <Column grow>
                                <TimelineCard entry={entry} />
                            </Column>
                        </Row>
                    )}
                </Fragment>
            ))}
        </Column>
    );
}

const styles = StyleSheet.create({
    gap: { justifyContent: 'center' },
});

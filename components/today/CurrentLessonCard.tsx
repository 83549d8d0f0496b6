import { convertToMinutes, isLessonRunning } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import { spacing } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ProgressMeter from '../ui/ProgressMeter';
import { formatLessonDetails, formatLessonTitle, type DayLessonProps } from './dayLesson';
import LessonStatus from './LessonStatus';

/** The running lesson or, between lessons, the next one. */
export default function CurrentLessonCard(props: DayLessonProps): ReactNode {
    const { t } = useI18n();
    const { lesson, rollCall, clock, staffId, onOpenRoll, onOpenGrades } = props;
    const isRunning = isLessonRunning(lesson, clock);
    const [start, now, end] = [lesson.start, clock.time, lesson.end].map(convertToMinutes);
    const timeLeft = t('timetable.minutesLeft', { count: end - now });
    return (
        <Card highlighted style={styles.card}>
            <Column gap="xxs">
                <Row spread wrap>
                    <AppText variant="label" color="accent">
                        {joinDetails(
                            t(isRunning ? 'timetable.marks.now' : 'today.next'),
                            t('timetable.lessonNo', { lessonNo: lesson.lessonNo }),
                        )}
                    </AppText>
                    {isRunning ? (
                        <AppText variant="captionStrong" tone="success">
                            {timeLeft}
                        </AppText>
                    ) : null}
                </Row>
                <AppText variant="title">{formatLessonTitle(lesson)}</AppText>
                <AppText color="muted">{formatLessonDetails(t, lesson)}</AppText>
                <LessonStatus {...props} />
            </Column>
            {isRunning ? (
                <ProgressMeter label={timeLeft} value={now - start} max={end - start} />
            ) : null}
            <Row wrap>
                <Button
                    variant={rollCall ? 'secondary' : 'primary'}
                    icon="account-check-outline"
                    label={t(rollCall ? 'absences.roll.title' : 'today.takeRoll')}
                    onPress={onOpenRoll}
                    style={styles.button}
                />
                {lesson.regularTeacherId === staffId ? (
                    <Button
                        variant={rollCall ? 'primary' : 'secondary'}
                        icon="notebook-edit-outline"
                        label={t('grades.title')}
                        onPress={onOpenGrades}
                        style={styles.button}
                    />
                ) : null}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm }, button: { flexGrow: 1 } });

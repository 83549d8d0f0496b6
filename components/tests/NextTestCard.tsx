import {
    addDays,
    capitalizeText,
    countDaysBetween,
    getTestLoad,
    getWeekStart,
    localizeText,
    TEST_KIND_LABELS,
    type IsoDate,
    type TestAnnouncement,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import HeroCard from '@/components/ui/HeroCard';
import { useI18n } from '@/src/i18n/context';
import { radii, spacing, useColors } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';
import TestDots from './TestDots';

type Props = { test: TestAnnouncement; testDates: IsoDate[]; today: IsoDate };

/** The week of `test`. The lists on the screen hold the same facts as text. */
function WeekStrip({ test, testDates, today }: Props): ReactNode {
    const colors = useColors();
    const { formatDate } = useI18n();
    const dates = Array.from({ length: 7 }, (_item, index) =>
        addDays(getWeekStart(test.date), index),
    );
    return (
        <Row aria-hidden gap="xxs">
            {dates.map((date) => {
                const isTestDate = date === test.date;
                const dayColors = {
                    backgroundColor: isTestDate ? colors.gold : colors.heroControl,
                    borderColor: date === today ? colors.heroText : colors.transparent,
                };
                return (
                    <View key={date} style={[styles.day, dayColors]}>
                        <AppText
                            variant="small"
                            color={isTestDate ? 'onGold' : 'heroMuted'}
                            maxFontSizeMultiplier={1}
                        >
                            {capitalizeText(formatDate(date, 'weekdayShort'))}
                        </AppText>
                        <AppText
                            variant="strong"
                            color={isTestDate ? 'onGold' : 'heroText'}
                            maxFontSizeMultiplier={1.4}
                        >
                            {Number(date.slice(-2))}
                        </AppText>
                        <TestDots
                            count={getTestLoad(testDates, date).dayCount}
                            color={isTestDate ? 'onGold' : 'gold'}
                        />
                    </View>
                );
            })}
        </Row>
    );
}

export default function NextTestCard({ test, testDates, today }: Props): ReactNode {
    const { t, language, formatDay } = useI18n();
    const dayCount = countDaysBetween(today, test.date);
    return (
        <HeroCard>
            <Row gap="md">
                <Column grow gap="xxs">
                    <AppText variant="label" color="gold">
                        {joinDetails(
                            t('tests.nextTest'),
                            dayCount <= 1 && formatDay(test.date, today),
                        )}
                    </AppText>
                    <AppText variant="title" color="heroText" maxFontSizeMultiplier={1.4}>
                        {test.subjectName}
                    </AppText>
                    <View>
                        <AppText color="heroText" numberOfLines={3}>
                            {test.topic}
                        </AppText>
                        <AppText variant="caption" color="heroMuted">
                            {localizeText(TEST_KIND_LABELS[test.kind], language)}
                        </AppText>
                    </View>
                </Column>
                {dayCount > 1 ? (
                    <View style={styles.countdown}>
                        <AppText variant="figure" color="gold" maxFontSizeMultiplier={1.3}>
                            {dayCount}
                        </AppText>
                        <AppText variant="small" color="heroMuted" maxFontSizeMultiplier={1.3}>
                            {t('tests.dayUnit', { count: dayCount })}
                        </AppText>
                    </View>
                ) : null}
            </Row>
            <WeekStrip test={test} testDates={testDates} today={today} />
        </HeroCard>
    );
}

const styles = StyleSheet.create({
    countdown: { alignItems: 'center' },
    day: {
        flex: 1,
        alignItems: 'center',
        paddingTop: spacing.xs,
        paddingBottom: spacing.xxs,
        borderWidth: 1,
        borderRadius: radii.well,
    },
});

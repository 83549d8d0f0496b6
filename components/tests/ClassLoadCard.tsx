import {
    addDays,
    getTestLoad,
    MAX_TESTS_PER_DAY,
    MAX_TESTS_PER_WEEK,
    type IsoDate,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import HeroCard from '@/components/ui/HeroCard';
import StepMeter from '@/components/ui/StepMeter';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import { useWeekFormatter } from './useWeekFormatter';

const WEEK_DAY_OFFSETS = [0, 7, 14];

type Props = { className: string; testDates: IsoDate[]; today: IsoDate };

export default function ClassLoadCard({ className, testDates, today }: Props): ReactNode {
    const { t } = useI18n();
    const formatWeek = useWeekFormatter(today);
    return (
        <HeroCard>
            <AppText variant="label" color="gold">
                {t('tests.classLoad', { className })}
            </AppText>
            {WEEK_DAY_OFFSETS.map((offset) => {
                const date = addDays(today, offset);
                const { weekCount } = getTestLoad(testDates, date);
                const isFull = weekCount >= MAX_TESTS_PER_WEEK;
                return (
                    <Column key={offset} gap="xxs">
                        <Row spread wrap>
                            <AppText variant="strong" color="heroText">
                                {formatWeek(date)}
                            </AppText>
                            <AppText
                                variant="captionStrong"
                                color={isFull ? 'heroNegative' : 'heroMuted'}
                            >
                                {joinDetails(
                                    isFull && t('tests.picker.full'),
                                    t('tests.weekLoad', {
                                        total: weekCount,
                                        max: MAX_TESTS_PER_WEEK,
                                    }),
                                )}
                            </AppText>
                        </Row>
                        <StepMeter
                            value={weekCount}
                            max={MAX_TESTS_PER_WEEK}
                            color={isFull ? 'heroNegative' : 'gold'}
                        />
                    </Column>
                );
            })}
            <AppText variant="caption" color="heroMuted">
                {t('tests.limits', { perDay: MAX_TESTS_PER_DAY, perWeek: MAX_TESTS_PER_WEEK })}
            </AppText>
        </HeroCard>
    );
}

import {
    capitalizeText,
    findDayException,
    getTestLoad,
    hasSubjectLesson,
    type IsoDate,
    type TestPlan,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';

type Props = {
    plan: TestPlan;
    /** Empty until a date is picked. */
    date: IsoDate;
    /** The subjects that already have a test on `date`. */
    subjectNames: string[];
};

/** Has two lines in every state, so that picking a date does not move the picker above it. */
export default function TestDaySummary({ plan, date, subjectNames }: Props): ReactNode {
    const { t, formatDate } = useI18n();
    if (!date) {
        return (
            <Banner tone="neutral" icon="calendar-blank-outline" message={t('common.chooseDate')}>
                <AppText variant="caption" tone="neutral">
                    {t('tests.picker.hint')}
                </AppText>
            </Banner>
        );
    }

    const { timetable, subjectId, testDates } = plan;
    const { dayCount, isFull } = getTestLoad(testDates, date);
    const isLessonMissing =
        timetable.slots.some((slot) => slot.subjectId === subjectId) &&
        !hasSubjectLesson(timetable, subjectId, date);

    const freeDayTone = isLessonMissing ? 'warning' : 'info';
    const tone = isFull ? 'danger' : freeDayTone;
    const details = joinDetails(
        dayCount > 0 && `${t('tests.testCount', { count: dayCount })}: ${subjectNames.join(', ')}`,
        findDayException(timetable, date)?.name,
        isLessonMissing && t('tests.picker.noLesson'),
    );
    return (
        <Banner
            tone={tone}
            icon={isFull ? 'lock' : 'calendar-check-outline'}
            message={joinDetails(
                capitalizeText(formatDate(date, 'longWithWeekday')),
                isFull && t('tests.picker.full'),
            )}
        >
            <AppText variant="caption" tone={tone}>
                {details || t(isFull ? 'tests.picker.weekFull' : 'tests.picker.noOtherTests')}
            </AppText>
        </Banner>
    );
}

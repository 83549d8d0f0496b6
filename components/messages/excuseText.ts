import {
    formatDateSpan,
    formatNumberRanges,
    type ExcusePeriod,
    type Language,
} from '@zvono/contract';
import type { TFunction } from 'i18next';
import { joinDetails } from '@/src/utils/text';

/** "16 Nov, lessons 5–6". */
export function formatExcusePeriod(
    t: TFunction,
    language: Language,
    { fromDate, toDate, lessonNos }: ExcusePeriod,
): string {
    const days = formatDateSpan({ startDate: fromDate, endDate: toDate }, language, 'short');
    const lessons =
        lessonNos &&
        t('messages.excuse.lessons', {
            count: lessonNos.length,
            numbers: formatNumberRanges(lessonNos),
        });
    return lessons ? `${days}, ${lessons}` : days;
}

export function formatExcuseLabel(t: TFunction, language: Language, period: ExcusePeriod): string {
    return joinDetails(t('messages.excuse.label'), formatExcusePeriod(t, language, period));
}

import { formatDate, localizeText, type IsoDate, type Language } from '../core';
import type { ActivityMemberStatus, StudentActivity } from './types';

const SINCE_TEXT = { en: 'Since {{date}}', sr: 'Од {{date}}' };

/** The status of the student's newest membership or request; undefined without any. */
export function getActivityStatus({
    memberships,
}: StudentActivity): ActivityMemberStatus | undefined {
    return memberships.at(0)?.status;
}

/** The dates of a membership or an enrolment. Empty without `startDate`, as for a request. */
export function formatMemberDates(
    { startDate, endDate }: { startDate: IsoDate | null; endDate: IsoDate | null },
    language: Language,
): string {
    if (!startDate) return '';
    const date = formatDate(startDate, language, 'numeric');
    return endDate
        ? `${date} – ${formatDate(endDate, language, 'numeric')}`
        : localizeText(SINCE_TEXT, language, { date });
}

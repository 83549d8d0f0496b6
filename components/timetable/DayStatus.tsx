import {
    findDayException,
    formatFollowedWeekday,
    getLessonsOnDate,
    type IsoDate,
    type Timetable,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import EmptyState from '@/components/ui/EmptyState';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import { describeFreeDay } from './dayNotices';

type Props = {
    timetable: Timetable;
    date: IsoDate;
    /** For a narrow column. */
    compact?: boolean;
};

/** Explains a day without lessons or a make-up day. Renders nothing on an ordinary day. */
export default function DayStatus({ timetable, date, compact }: Props): ReactNode {
    const { t, language } = useI18n();
    if (getLessonsOnDate(timetable, date).length === 0) {
        const notice = describeFreeDay(t, language, timetable, date);
        return compact ? (
            <Banner tone="neutral" icon={notice.icon} message={notice.title} />
        ) : (
            <EmptyState {...notice} />
        );
    }
    const exception = findDayException(timetable, date);
    if (!exception?.followsWeekday) return null;
    return (
        <Banner
            tone="info"
            icon="calendar-sync-outline"
            message={joinDetails(
                exception.name,
                formatFollowedWeekday(exception.followsWeekday, language),
            )}
        />
    );
}

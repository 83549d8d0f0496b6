import {
    findDayException,
    formatDate,
    type IsoDate,
    type Language,
    type Timetable,
} from '@zvono/contract';
import type { TFunction } from 'i18next';
import type { IconName } from '@/src/theme';

type DayNotice = { icon: IconName; title: string; message: string };

/** Why `date` has no lessons. */
export function describeFreeDay(
    t: TFunction,
    language: Language,
    timetable: Timetable,
    date: IsoDate,
): DayNotice {
    const { year } = timetable;
    const exception = findDayException(timetable, date);
    if (year && date < year.startDate) {
        return {
            icon: 'calendar-start',
            title: t('timetable.free.beforeYear'),
            message: t('timetable.free.firstDay', {
                date: formatDate(year.startDate, language, 'longWithWeekday'),
            }),
        };
    }
    if (year && date > year.endDate) {
        return {
            icon: 'white-balance-sunny',
            title: t('timetable.free.afterYear'),
            message: t('timetable.free.afterYearHint'),
        };
    }
    if (exception?.followsWeekday === null) {
        const lastDate = formatDate(exception.endDate, language, 'longWithWeekday');
        return {
            icon: 'party-popper',
            title: exception.name,
            message:
                exception.endDate > date
                    ? t('timetable.free.holidayUntil', { date: lastDate })
                    : t('timetable.free.holiday'),
        };
    }
    if (timetable.slots.length === 0) {
        return {
            icon: 'calendar-clock-outline',
            title: t('timetable.free.noTimetable'),
            message: t('timetable.free.noTimetableHint'),
        };
    }
    return {
        icon: 'coffee-outline',
        title: t('timetable.free.noLessons'),
        message: t('timetable.free.noLessonsHint'),
    };
}

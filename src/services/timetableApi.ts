import type {
    BellSchedule,
    BellScheduleInput,
    ClassShift,
    DayException,
    DayExceptionInput,
    LessonChange,
    LessonChangeInput,
    SchoolTimetable,
    Timetable,
    TimetableFilter,
    TimetableSlot,
    TimetableSlotInput,
} from '@zvono/contract';
import { sendRequest, type RequestOptions } from './http';
import { createResourceClient } from './resourceClient';

type SchoolFilter = { schoolId: string };

export const timetableSlotsApi = createResourceClient<TimetableSlot, TimetableSlotInput, never>(
    '/timetable-slots',
);
export const bellSchedulesApi = createResourceClient<BellSchedule, BellScheduleInput, SchoolFilter>(
    '/bell-schedules',
);
export const dayExceptionsApi = createResourceClient<DayException, DayExceptionInput, SchoolFilter>(
    '/day-exceptions',
);
export const lessonChangesApi = createResourceClient<LessonChange, LessonChangeInput, never>(
    '/lesson-changes',
);

export function fetchTimetable(
    filter: TimetableFilter,
    options?: RequestOptions,
): Promise<Timetable> {
    return sendRequest({ ...options, url: '/timetable', params: filter });
}

export function fetchSchoolTimetable(
    filter: { currentYearOf: string },
    options?: RequestOptions,
): Promise<SchoolTimetable> {
    return sendRequest({ ...options, url: '/timetable', params: filter });
}

export function saveClassShift(
    { classId, ...data }: ClassShift,
    options?: RequestOptions,
): Promise<ClassShift> {
    return sendRequest({ ...options, method: 'PUT', url: `/class-shifts/${classId}`, data });
}

import {
    decodeTimetableReply,
    type BellSchedule,
    type BellScheduleInput,
    type ClassShift,
    type DayException,
    type DayExceptionInput,
    type LessonChange,
    type LessonChangeInput,
    type SchoolTimetable,
    type Timetable,
    type TimetableFilter,
    type TimetableReply,
    type TimetableSlot,
    type TimetableSlotInput,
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

export async function fetchTimetable(
    filter: TimetableFilter,
    options?: RequestOptions,
): Promise<Timetable> {
    return decodeTimetableReply(
        await sendRequest<TimetableReply>({ ...options, url: '/timetable', params: filter }),
    );
}

export async function fetchSchoolTimetable(
    filter: { currentYearOf: string },
    options?: RequestOptions,
): Promise<SchoolTimetable> {
    return decodeTimetableReply(
        await sendRequest<TimetableReply<SchoolTimetable>>({
            ...options,
            url: '/timetable',
            params: filter,
        }),
    );
}

export function saveClassShift(
    { classId, ...data }: ClassShift,
    options?: RequestOptions,
): Promise<ClassShift> {
    return sendRequest({ ...options, method: 'PUT', url: `/class-shifts/${classId}`, data });
}

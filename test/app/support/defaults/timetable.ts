import { addDays } from '@zvono/contract';
import { IDS, TODAY } from '../accounts';

export function buildTimetable(overrides = {}) {
    return {
        year: { id: IDS.year, startDate: addDays(TODAY, -100), endDate: addDays(TODAY, 200) },
        teacherId: null,
        slots: [],
        bellSchedules: [],
        shifts: [],
        exceptions: [],
        changes: [],
        groupMembers: [],
        ...overrides,
    };
}

export function setTimetableDefaults(api) {
    api.setHandler('GET /timetable', () => buildTimetable());
}

import { addDays } from '@zvono/contract';
import { buildEmptyTimetable } from '../../../support/timetableRows';
import { IDS, TODAY } from '../accounts';

export function buildTimetable(overrides = {}) {
    const year = { id: IDS.year, startDate: addDays(TODAY, -100), endDate: addDays(TODAY, 200) };
    return { ...buildEmptyTimetable(year), ...overrides };
}

export function setTimetableDefaults(api) {
    api.setHandler('GET /timetable', () => buildTimetable());
}

import { addDays } from '@zvono/contract';
import { buildEmptyTimetable } from '../../../support/timetableRows';
import { IDS, TODAY } from '../accounts';
import { convertRowsToColumns } from '../columns';

export function buildTimetable(overrides = {}) {
    const year = { id: IDS.year, startDate: addDays(TODAY, -100), endDate: addDays(TODAY, 200) };
    return { ...buildEmptyTimetable(year), ...overrides };
}

export function setTimetable(api, { slots, ...timetable }) {
    api.setHandler('GET /timetable', () => ({
        ...timetable,
        slots: convertRowsToColumns(slots),
        subjectsById: Object.fromEntries(
            slots.map(({ subjectId, subjectName }) => [subjectId, { subjectName }]),
        ),
    }));
}

export function setTimetableDefaults(api) {
    setTimetable(api, buildTimetable());
}

import { setAbsencesDefaults } from './absences';
import { setGradesDefaults } from './grades';
import { setRecordsDefaults } from './records';
import { setSetupDefaults } from './setup';
import { setTimetableDefaults } from './timetable';

/** Answers for the routes that the first screens and the menus read. */
export function setDefaultHandlers(api) {
    setAbsencesDefaults(api);
    setGradesDefaults(api);
    setRecordsDefaults(api);
    setSetupDefaults(api);
    setTimetableDefaults(api);
}

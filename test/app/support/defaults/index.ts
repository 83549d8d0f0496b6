import { setAbsencesDefaults } from './absences';
import { setGradesDefaults } from './grades';
import { setRecordBookDefaults } from './recordBook';
import { setSetupDefaults } from './setup';
import { setTimetableDefaults } from './timetable';

/** Answers for the routes that the first screens and the menus read. */
export function setDefaultHandlers(api) {
    setAbsencesDefaults(api);
    setGradesDefaults(api);
    setRecordBookDefaults(api);
    setSetupDefaults(api);
    setTimetableDefaults(api);
}

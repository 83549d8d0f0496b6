import { setAbsencesDefaults } from './absences';
import { setAccountsDefaults } from './accounts';
import { setDiaryDefaults } from './diary';
import { setGradesDefaults } from './grades';
import { setMessagesDefaults } from './messages';
import { setRecordsDefaults } from './records';
import { setSetupDefaults } from './setup';
import { setTimetableDefaults } from './timetable';

/** Answers for the routes that the first screens and the menus read. */
export function setDefaultHandlers(api) {
    setAbsencesDefaults(api);
    setAccountsDefaults(api);
    setDiaryDefaults(api);
    setGradesDefaults(api);
    setMessagesDefaults(api);
    setRecordsDefaults(api);
    setSetupDefaults(api);
    setTimetableDefaults(api);
}

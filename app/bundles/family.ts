// The screens of parents and students. Home is apart, so that it is drawn before these load.
export * as Absences from '../family/absences/absences';
export * as Activities from '../family/activities/activities';
export * as ActivityDetail from '../family/activities/activity-detail';
export * as Conduct from '../family/conduct/conduct';
export * as Grades from '../family/grades/grades';
export * as SubjectGrades from '../family/grades/subject-grades';
export * as ReadingList from '../family/reading/reading-list';
export * as RecordBook from '../family/record-book/record-book';
export * as Tests from '../family/tests/tests';
export * as Timetable from '../family/timetable/timetable';

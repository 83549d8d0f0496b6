import {
    mergeSubjects,
    type ClassGrades,
    type ClassGradesQuery,
    type GradeBook,
    type MergedSubject,
    type SchoolYear,
    type StaffNames,
} from '@zvono/contract';
import { fetchClassGrades, fetchGradeBook, fetchStudentGrades } from '@/src/services/gradesApi';
import { combineQueries, mapQuery, type QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useYears } from './use-school';
import { useActiveStudent } from './use-session';

const RECORD_RESOURCES = ['grades', 'final-grades', 'subjects', 'students', 'staff'];

const studentGradesQuery = defineQuery('student-grades', fetchStudentGrades, [
    ...RECORD_RESOURCES,
    'grade-views',
]);
const gradeBookQuery = defineQuery('grade-book', fetchGradeBook, [...RECORD_RESOURCES, 'classes']);
const classGradesQuery = defineQuery('class-grades', fetchClassGrades, [
    ...RECORD_RESOURCES,
    'school-years',
]);

export type YearGrades = {
    year: SchoolYear;
    /** The years in which the student was enrolled, newest first. */
    years: SchoolYear[];
    subjects: MergedSubject[];
    staffNames: StaffNames;
};

export type YearGradeBook = { book: GradeBook; year: SchoolYear };

/** Has no data until the list of years contains `yearId`. */
function useYear(yearId: string | undefined): QueryState<SchoolYear> {
    const { data, error, dataUpdatedAt, refetch } = useYears();
    return { data: data?.find(({ id }) => id === yearId), error, dataUpdatedAt, refetch };
}

/** The active student's grades in `yearId`, by default in the year of their class. */
export function useStudentGrades(yearId?: string): QueryState<YearGrades> {
    const student = useActiveStudent();
    const params = { studentId: student.studentId, yearId: yearId ?? student.yearId };
    const query = combineQueries({
        records: useApiQuery(studentGradesQuery, params),
        years: useYears(),
        year: useYear(params.yearId),
    });
    return mapQuery(query, ({ records, years, year }) => ({
        year,
        years: years.filter(({ id }) => records.yearIds.includes(id)),
        subjects: mergeSubjects(records),
        staffNames: records.staffNames,
    }));
}

export function useGradeBook(subjectId: string): QueryState<YearGradeBook> {
    const book = useApiQuery(gradeBookQuery, { subjectId });
    return combineQueries({ book, year: useYear(book.data?.subject.yearId) });
}

export function useClassGrades(params: ClassGradesQuery): QueryState<ClassGrades> {
    return useApiQuery(classGradesQuery, params);
}

import {
    listRosterStudents,
    mergeSubjects,
    Refusal,
    type ClassGrades,
    type ClassGradesQuery,
    type FinalGradeBatch,
    type GradeBatch,
    type MergedSubject,
    type RosterStudent,
    type SchoolYear,
    type StaffNames,
    type Subject,
} from '@zvono/contract';
import {
    createGradeBatch,
    fetchClassGrades,
    fetchGradeBook,
    fetchStudentGrades,
    saveFinalGrades,
} from '@/src/services/gradesApi';
import { combineQueries, mapQuery, type QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useSave, type SaveFunction } from './use-save';
import { useYears } from './use-school';
import { useActiveStaff, useActiveStudent } from './use-session';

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

export type SubjectBook = {
    subject: Subject;
    year: SchoolYear;
    students: RosterStudent[];
    staffNames: StaffNames;
    /** Whether the active staff member may enter grades. The database decides the same on a save. */
    canGrade: boolean;
};

/** Fails with not_found for a `yearId` that is not a year of the active school. */
function useYear(yearId: string | undefined): QueryState<SchoolYear> {
    const { data: years, error, dataUpdatedAt, refetch } = useYears();
    const year = years?.find(({ id }) => id === yearId);
    const isMissing = years !== undefined && yearId !== undefined && year === undefined;
    return {
        data: year,
        error: isMissing ? new Refusal('not_found') : error,
        dataUpdatedAt,
        refetch,
    };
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

export function useSubjectBook(subjectId: string): QueryState<SubjectBook> {
    const { role, staffId } = useActiveStaff();
    const bookQuery = useApiQuery(gradeBookQuery, { subjectId });
    const yearQuery = useYear(bookQuery.data?.subject.yearId);
    const query = combineQueries({ book: bookQuery, year: yearQuery });
    return mapQuery(query, ({ book, year }) => ({
        subject: book.subject,
        year,
        students: listRosterStudents(book),
        staffNames: book.staffNames,
        canGrade: year.isOpen && (role === 'admin' || book.subject.teacherId === staffId),
    }));
}

export function useClassGrades(params: ClassGradesQuery): QueryState<ClassGrades> {
    return useApiQuery(classGradesQuery, params);
}

export function useCreateGradeBatch(): SaveFunction<GradeBatch, { ids: string[] }> {
    return useSave(createGradeBatch, ['grades']);
}

export function useSaveFinalGrades(): SaveFunction<FinalGradeBatch, void> {
    return useSave(saveFinalGrades, ['final-grades']);
}

import {
    findCurrentYear,
    type ClassSummary,
    type SchoolClass,
    type SchoolYear,
    type Staff,
    type Student,
    type StudentDetails,
    type StudentFilter,
    type Subject,
    type SubjectFilter,
} from '@zvono/contract';
import {
    classesApi,
    fetchClassSummaries,
    fetchStudentDetails,
    staffApi,
    studentsApi,
    subjectsApi,
    yearsApi,
} from '@/src/services/schoolApi';
import { combineQueries, mapQuery, type QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useActiveStaff, useMembership } from './use-session';

const yearsQuery = defineQuery('school-years', yearsApi.list);
const staffQuery = defineQuery('staff', staffApi.list);
const classesQuery = defineQuery('classes', classesApi.list, ['classes', 'staff']);
const subjectsQuery = defineQuery('subjects', subjectsApi.list, [
    'subjects',
    'classes',
    'staff',
    'school-years',
]);
const studentsQuery = defineQuery('students', studentsApi.list, [
    'students',
    'subjects',
    'classes',
]);
const studentDetailsQuery = defineQuery('student-details', fetchStudentDetails, [
    'students',
    'classes',
    'school-years',
]);
const classSummariesQuery = defineQuery('class-summaries', fetchClassSummaries, [
    'classes',
    'staff',
    'students',
    'subjects',
    'timetable-slots',
    'guardianships',
    'invite-codes',
]);

/** Newest first. */
export function useYears(): QueryState<SchoolYear[]> {
    return useApiQuery(yearsQuery, { schoolId: useMembership().schoolId });
}

/** Null for a school without years. */
export function useCurrentYear(): QueryState<SchoolYear | null> {
    return mapQuery(useYears(), (years) => findCurrentYear(years) ?? null);
}

export function useStaff(): QueryState<Staff[]> {
    return useApiQuery(staffQuery, { schoolId: useMembership().schoolId });
}

/** The classes of every year that the caller can see. */
export function useClasses(): QueryState<SchoolClass[]> {
    return useApiQuery(classesQuery, { schoolId: useMembership().schoolId });
}

export function useCurrentClasses(): QueryState<SchoolClass[]> {
    const query = combineQueries({ year: useCurrentYear(), classes: useClasses() });
    return mapQuery(query, ({ year, classes }) =>
        classes.filter(({ yearId }) => yearId === year?.id),
    );
}

/** This year's classes that the caller answers for: all for an admin, their own for a class teacher. */
export function useManagedClasses(): QueryState<SchoolClass[]> {
    const { role, staffId } = useActiveStaff();
    return mapQuery(useCurrentClasses(), (classes) =>
        classes.filter(({ classTeacherId }) => role === 'admin' || classTeacherId === staffId),
    );
}

export function useSubjects(filter: SubjectFilter | null): QueryState<Subject[]> {
    return useApiQuery(subjectsQuery, filter);
}

/** Sorted by surname. */
export function useStudents(filter: StudentFilter | null): QueryState<Student[]> {
    return useApiQuery(studentsQuery, filter);
}

export function useStudentDetails(studentId: string): QueryState<StudentDetails> {
    return useApiQuery(studentDetailsQuery, studentId);
}

/** For admins: the classes of every year, with their counts. */
export function useClassSummaries(): QueryState<ClassSummary[]> {
    return useApiQuery(classSummariesQuery, { schoolId: useMembership().schoolId });
}

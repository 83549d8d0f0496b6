import type {
    ClassGrades,
    ClassGradesQuery,
    FinalGradeBatch,
    Grade,
    GradeBatch,
    GradeBook,
    GradeBookQuery,
    GradeFilter,
    GradeInput,
    GradePatch,
    GradeView,
    List,
    StudentGrades,
    StudentGradesQuery,
} from '@zvono/contract';
import { sendRequest, type RequestOptions } from './http';
import { createResourceClient } from './resourceClient';

export const gradesApi = createResourceClient<Grade, GradeInput, GradeFilter, GradePatch>(
    '/grades',
);

export function fetchStudentGrades(
    params: StudentGradesQuery,
    options: RequestOptions,
): Promise<StudentGrades> {
    return sendRequest({ ...options, url: '/student-grades', params });
}

export function fetchGradeBook(
    params: GradeBookQuery,
    options: RequestOptions,
): Promise<GradeBook> {
    return sendRequest({ ...options, url: '/grade-book', params });
}

export function fetchClassGrades(
    params: ClassGradesQuery,
    options: RequestOptions,
): Promise<ClassGrades> {
    return sendRequest({ ...options, url: '/class-grades', params });
}

export function createGradeBatch(data: GradeBatch, options: RequestOptions): Promise<List<Grade>> {
    return sendRequest({ ...options, method: 'POST', url: '/grades/batch', data });
}

export function saveFinalGrades(data: FinalGradeBatch, options: RequestOptions): Promise<void> {
    return sendRequest({ ...options, method: 'PUT', url: '/final-grades', data });
}

export function saveGradeView(data: GradeView): Promise<void> {
    return sendRequest({ method: 'PUT', url: '/grade-views', data });
}

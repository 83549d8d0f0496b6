import {
    decodeGradeReply,
    type ClassGrades,
    type ClassGradesQuery,
    type FinalGradeBatch,
    type Grade,
    type GradeBatch,
    type GradeBook,
    type GradeBookQuery,
    type GradeFilter,
    type GradeInput,
    type GradePatch,
    type GradeView,
    type StudentGrades,
    type StudentGradesQuery,
} from '@zvono/contract';
import { sendRequest, type RequestOptions } from './http';
import { createResourceClient } from './resourceClient';

export const gradesApi = createResourceClient<Grade, GradeInput, GradeFilter, GradePatch>(
    '/grades',
);

export async function fetchStudentGrades(
    params: StudentGradesQuery,
    options: RequestOptions,
): Promise<StudentGrades> {
    return decodeGradeReply<StudentGrades>(
        await sendRequest({ ...options, url: '/student-grades', params }),
    );
}

export async function fetchGradeBook(
    params: GradeBookQuery,
    options: RequestOptions,
): Promise<GradeBook> {
    return decodeGradeReply<GradeBook>(
        await sendRequest({ ...options, url: '/grade-book', params }),
    );
}

export function fetchClassGrades(
    params: ClassGradesQuery,
    options: RequestOptions,
): Promise<ClassGrades> {
    return sendRequest({ ...options, url: '/class-grades', params });
}

export function createGradeBatch(
    data: GradeBatch,
    options: RequestOptions,
): Promise<{ ids: string[] }> {
    return sendRequest({ ...options, method: 'POST', url: '/grades/batch', data });
}

export function saveFinalGrades(data: FinalGradeBatch, options: RequestOptions): Promise<void> {
    return sendRequest({ ...options, method: 'PUT', url: '/final-grades', data });
}

export function saveGradeView(data: GradeView): Promise<void> {
    return sendRequest({ method: 'PUT', url: '/grade-views', data });
}

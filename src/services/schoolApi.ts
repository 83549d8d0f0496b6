import type {
    ClassFilter,
    ClassInput,
    ClassSummary,
    List,
    SchoolClass,
    SchoolYear,
    SchoolYearInput,
    Staff,
    StaffInput,
    StaffPatch,
    Student,
    StudentDetails,
    StudentFilter,
    StudentInput,
    StudentLeavingInput,
    Subject,
    SubjectCopyInput,
    SubjectFilter,
    SubjectInput,
} from '@zvono/contract';
import { sendRequest, type RequestOptions } from './http';
import { createResourceClient, fetchList } from './resourceClient';

type SchoolFilter = { schoolId: string };

export const yearsApi = createResourceClient<SchoolYear, SchoolYearInput, SchoolFilter>(
    '/school-years',
);
export const staffApi = createResourceClient<Staff, StaffInput, SchoolFilter, StaffPatch>('/staff');
export const classesApi = createResourceClient<SchoolClass, ClassInput, ClassFilter>('/classes');
export const subjectsApi = createResourceClient<Subject, SubjectInput, SubjectFilter>('/subjects');
export const studentsApi = createResourceClient<Student, StudentInput, StudentFilter>('/students');

export function copySubjects(
    data: SubjectCopyInput,
    options?: RequestOptions,
): Promise<List<Subject>> {
    return sendRequest({ ...options, method: 'POST', url: '/subjects/copy', data });
}

export function fetchStudentDetails(id: string, options?: RequestOptions): Promise<StudentDetails> {
    return sendRequest({ ...options, url: `/students/${encodeURIComponent(id)}` });
}

export function recordStudentLeaving(
    { id, ...data }: StudentLeavingInput & { id: string },
    options?: RequestOptions,
): Promise<Student> {
    return sendRequest({ ...options, method: 'POST', url: `/students/${id}/leave`, data });
}

export function fetchClassSummaries(
    filter: SchoolFilter,
    options?: RequestOptions,
): Promise<ClassSummary[]> {
    return fetchList('/class-summaries', filter, options);
}

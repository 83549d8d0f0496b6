import type {
    ClassFilter,
    SchoolClass,
    SchoolYear,
    Staff,
    Student,
    StudentFilter,
    Subject,
    SubjectFilter,
} from '@zvono/contract';
import { createResourceClient } from './resourceClient';

type SchoolFilter = { schoolId: string };

export const yearsApi = createResourceClient<SchoolYear, never, SchoolFilter>('/school-years');
export const staffApi = createResourceClient<Staff, never, SchoolFilter>('/staff');
export const classesApi = createResourceClient<SchoolClass, never, ClassFilter>('/classes');
export const subjectsApi = createResourceClient<Subject, never, SubjectFilter>('/subjects');
export const studentsApi = createResourceClient<Student, never, StudentFilter>('/students');

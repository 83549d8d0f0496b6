import type { RecordBook } from '@zvono/contract';
import { fetchClassRecordBooks, fetchRecordBook } from '@/src/services/recordBookApi';
import type { QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useActiveStudent } from './use-session';

const RESOURCES = [
    'students',
    'guardianships',
    'school-years',
    'classes',
    'subjects',
    'grades',
    'final-grades',
    'absences',
    'conduct-entries',
    'activities',
    'activity-members',
];

const recordBookQuery = defineQuery('record-book', fetchRecordBook, RESOURCES);
const classRecordBooksQuery = defineQuery('record-books', fetchClassRecordBooks, RESOURCES);

export function useStudentRecordBook(studentId: string): QueryState<RecordBook> {
    return useApiQuery(recordBookQuery, { studentId });
}

/** The active student's. */
export function useRecordBook(): QueryState<RecordBook> {
    return useStudentRecordBook(useActiveStudent().studentId);
}

/** Each book has only the year of the class. */
export function useClassRecordBooks(classId: string): QueryState<RecordBook[]> {
    return useApiQuery(classRecordBooksQuery, { classId });
}

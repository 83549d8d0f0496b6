import type { TestAnnouncement, TestFilter } from '@zvono/contract';
import { testsApi } from '@/src/services/testsApi';
import type { QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useActiveStudent } from './use-session';

const RESOURCE = 'test-announcements';

const testsQuery = defineQuery(RESOURCE, testsApi.list, [RESOURCE, 'subjects', 'school-years']);

/** Oldest first. */
export function useTests(filter: TestFilter): QueryState<TestAnnouncement[]> {
    return useApiQuery(testsQuery, filter);
}

/** The whole year's tests in the subjects that the active student takes, oldest first. */
export function useStudentTests(): QueryState<TestAnnouncement[]> {
    const { studentId, classId } = useActiveStudent();
    return useTests({ studentId, classId });
}

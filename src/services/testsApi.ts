import type { TestAnnouncement, TestAnnouncementInput, TestFilter } from '@zvono/contract';
import { createResourceClient } from './resourceClient';

export const testsApi = createResourceClient<TestAnnouncement, TestAnnouncementInput, TestFilter>(
    '/test-announcements',
);

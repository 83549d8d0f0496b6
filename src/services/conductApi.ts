import type {
    BehaviourBatchInput,
    ConductEntry,
    ConductEntryInput,
    ConductFilter,
} from '@zvono/contract';
import { sendRequest, type RequestOptions } from './http';
import { createResourceClient } from './resourceClient';

export const conductApi = createResourceClient<ConductEntry, ConductEntryInput, ConductFilter>(
    '/conduct-entries',
);

export async function createBehaviourGrades(
    data: BehaviourBatchInput,
    options?: RequestOptions,
): Promise<void> {
    await sendRequest({ ...options, method: 'POST', url: '/conduct-entries/batch', data });
}

import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { accountStorage } from '../accountStorage';
import { getToken, setCredentials } from '../credentials';
import { reportPushError } from './inboxChannel';

const TASK_NAME = 'check-inbox';
const MIN_INTERVAL_MINUTES = 15;

/** Android runs the task without mounting the app, so no session has been restored. */
async function restoreCredentials(): Promise<void> {
    const token = await accountStorage.readToken();
    if (token && !getToken()) setCredentials({ token, onRejected: () => setCredentials(null) });
}

export function defineBackgroundCheck(checkInbox: () => Promise<void>): void {
    defineTask(TASK_NAME, async () => {
        try {
            await restoreCredentials();
            await checkInbox();
            return BackgroundTask.BackgroundTaskResult.Success;
        } catch (error) {
            reportPushError(error);
            return BackgroundTask.BackgroundTaskResult.Failed;
        }
    });
}

export function startBackgroundCheck(): Promise<void> {
    return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}

export function stopBackgroundCheck(): Promise<void> {
    return BackgroundTask.unregisterTaskAsync(TASK_NAME);
}

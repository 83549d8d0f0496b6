import { absencesAlerts } from '../absences/alerts';
import { activitiesAlerts } from '../activities/alerts';
import { conductAlerts } from '../conduct/alerts';
import { gradesAlerts } from '../grades/alerts';
import { messagesAlerts } from '../messages/alerts';
import { newsAlerts } from '../news/alerts';
import { testsAlerts } from '../tests/alerts';
import { timetableAlerts } from '../timetable/alerts';
import type { AlertTable } from '../core';

export const ALERTS: AlertTable = {
    ...absencesAlerts,
    ...activitiesAlerts,
    ...conductAlerts,
    ...gradesAlerts,
    ...messagesAlerts,
    ...newsAlerts,
    ...testsAlerts,
    ...timetableAlerts,
};

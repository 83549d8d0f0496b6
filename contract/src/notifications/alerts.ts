import { absencesAlerts } from '../absences/alerts';
import { activitiesAlerts } from '../activities/alerts';
import { conductAlerts } from '../conduct/alerts';
import { gradesAlerts } from '../grades/alerts';
import { messagesAlerts } from '../messages/alerts';
import { newsAlerts } from '../news/alerts';
import { testsAlerts } from '../tests/alerts';
import { timetableAlerts } from '../timetable/alerts';
import {
    localizeText,
    type AlertTable,
    type AlertText,
    type Language,
    type TextParams,
} from '../core';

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

/** A title that reveals nothing about the student or the record. */
export function getGenericAlertTitle(language: Language): string {
    return localizeText({ en: 'New notification', sr: 'Ново обавјештење' }, language);
}

/** During an upgrade, a newer server can write a `kind` that this one does not know. */
export function formatAlert(kind: string, params: TextParams, language: Language): AlertText {
    return ALERTS[kind]?.(params, language) ?? { title: getGenericAlertTitle(language), body: '' };
}

import { defineAlert, type AlertTable } from '../core';

export const activitiesAlerts: AlertTable = {
    activity_requested: defineAlert(
        { en: 'Request to join', sr: 'Пријава за секцију' },
        {
            en: '{{requesterName}} asks to join {{activityName}}.',
            sr: '{{requesterName}} се пријављује за секцију: {{activityName}}.',
        },
    ),
    activity_joined: defineAlert(
        { en: 'New activity', sr: 'Нова секција' },
        { en: 'Now a member of {{activityName}}', sr: 'Од сада члан секције: {{activityName}}' },
    ),
    activity_declined: defineAlert(
        { en: 'Request declined', sr: 'Пријава није прихваћена' },
        ({ activityName }) => activityName,
    ),
    activity_note: defineAlert(
        { en: '{{activityName}}: new note', sr: '{{activityName}}: нова објава' },
        ({ noteTitle }) => noteTitle,
    ),
};

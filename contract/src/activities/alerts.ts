import { localizeText, type AlertTable, type LocalizedText } from '../core';

function defineAlert(title: LocalizedText, body: LocalizedText): AlertTable[string] {
    return (params, language) => ({
        title: localizeText(title, language, params),
        body: localizeText(body, language, params),
    });
}

export const activitiesAlerts: AlertTable = {
    activity_requested: defineAlert(
        { en: 'Request to join', sr: 'Пријава за секцију' },
        {
            en: '{{requesterName}} asks to join {{activityName}}.',
            sr: '{{requesterName}} жели у секцију: {{activityName}}.',
        },
    ),
    activity_joined: defineAlert(
        { en: 'New activity', sr: 'Нова секција' },
        {
            en: '{{studentName}} is now a member of {{activityName}}.',
            sr: '{{studentName}} је сада члан секције: {{activityName}}.',
        },
    ),
    activity_declined: defineAlert(
        { en: 'Request declined', sr: 'Пријава није прихваћена' },
        { en: '{{studentName}} · {{activityName}}', sr: '{{studentName}} · {{activityName}}' },
    ),
    activity_note: defineAlert(
        { en: '{{activityName}}: new note', sr: '{{activityName}}: нова објава' },
        { en: '{{studentName}} · {{noteTitle}}', sr: '{{studentName}} · {{noteTitle}}' },
    ),
};

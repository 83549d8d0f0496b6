import { localizeText, type AlertTable } from '../core';

const TITLE = { en: 'New message', sr: 'Нова порука' };
const BODY = {
    en: '{{studentName}} · {{senderName}}: {{subject}}',
    sr: '{{studentName}} · {{senderName}}: {{subject}}',
};

export const messagesAlerts: AlertTable = {
    message_received: (params, language) => ({
        title: localizeText(TITLE, language),
        body: localizeText(BODY, language, params),
    }),
};

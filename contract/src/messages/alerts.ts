import { defineAlert, type AlertTable } from '../core';

export const messagesAlerts: AlertTable = {
    message_received: defineAlert(
        { en: 'New message', sr: 'Нова порука' },
        ({ senderName, subject }) => [senderName, subject].filter(Boolean).join(': '),
    ),
};

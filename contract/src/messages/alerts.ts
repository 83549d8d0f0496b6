import type { AlertTable } from '../core';

export const messagesAlerts: AlertTable = {};

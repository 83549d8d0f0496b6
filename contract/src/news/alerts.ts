import type { AlertTable } from '../core';

export const newsAlerts: AlertTable = {};

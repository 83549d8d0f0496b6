import type { AlertTable } from '../core';

export const activitiesAlerts: AlertTable = {};

import type { AlertTable } from '../core';

export const timetableAlerts: AlertTable = {};

import type { AlertTable } from '../core';

export const gradesAlerts: AlertTable = {};

import type { AlertTable } from '../core';

export const absencesAlerts: AlertTable = {};

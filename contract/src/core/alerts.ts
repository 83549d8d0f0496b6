import type { Language, TextParams } from './language';

export type AlertText = { title: string; body: string };

/** Words each alert kind from the `params` that its trigger passed to create_alerts(). */
export type AlertTable = Record<string, (params: TextParams, language: Language) => AlertText>;

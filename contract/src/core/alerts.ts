import { localizeText, type Language, type LocalizedText, type TextParams } from './language';

export type AlertText = { title: string; body: string };

type AlertFormatter = (params: TextParams, language: Language) => AlertText;

/** Words each alert kind from the `params` that its trigger passed to create_alerts(). */
export type AlertTable = Record<string, AlertFormatter>;

/** A template for the `params`, or a function that derives the text from them. */
type AlertPart = LocalizedText | ((params: TextParams, language: Language) => TextParams[string]);

/** The body is `params.studentName` followed by `details`, without the empty ones. */
export function defineAlert(title: AlertPart, ...details: AlertPart[]): AlertFormatter {
    return (params, language) => {
        const formatPart = (part: AlertPart): TextParams[string] =>
            typeof part === 'function'
                ? part(params, language)
                : localizeText(part, language, params);
        return {
            title: String(formatPart(title)),
            body: [params.studentName, ...details.map(formatPart)].filter(Boolean).join(' · '),
        };
    };
}

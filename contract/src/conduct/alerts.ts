import { defineAlert, localizeText, type AlertTable, type LocalizedText } from '../core';
import { CONDUCT_KIND_LABELS, formatConductValue, type ConductKind } from './entries';

function defineConductAlert(title: LocalizedText): AlertTable[string] {
    return defineAlert(
        ({ entryKind }, language) => {
            const kind = localizeText(CONDUCT_KIND_LABELS[entryKind as ConductKind], language);
            return localizeText(title, language, { kind: kind.toLowerCase() });
        },
        ({ entryKind, value }, language) =>
            formatConductValue({ kind: entryKind as ConductKind, value: String(value) }, language),
    );
}

export const conductAlerts: AlertTable = {
    conduct_added: defineConductAlert({ en: 'New {{kind}}', sr: 'Нова {{kind}}' }),
    conduct_corrected: defineConductAlert({ en: 'Corrected {{kind}}', sr: 'Исправљена {{kind}}' }),
};

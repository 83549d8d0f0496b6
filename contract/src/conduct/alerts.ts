import { localizeText, type AlertTable, type LocalizedText } from '../core';
import { CONDUCT_KIND_LABELS, formatConductValue, type ConductKind } from './entries';

function defineConductAlert(title: LocalizedText): AlertTable[string] {
    return (params, language) => {
        const entry = { kind: params.entryKind as ConductKind, value: String(params.value) };
        const kind = localizeText(CONDUCT_KIND_LABELS[entry.kind], language).toLowerCase();
        return {
            title: localizeText(title, language, { kind }),
            body: `${params.studentName}: ${formatConductValue(entry, language)}`,
        };
    };
}

export const conductAlerts: AlertTable = {
    conduct_added: defineConductAlert({ en: 'New {{kind}}', sr: 'Нова {{kind}}' }),
    conduct_corrected: defineConductAlert({ en: 'Corrected {{kind}}', sr: 'Исправљена {{kind}}' }),
};

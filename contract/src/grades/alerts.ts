import { defineAlert, localizeText, type AlertTable, type LocalizedText } from '../core';
import { FINAL_PERIOD_LABELS } from './labels';
import type { FinalPeriod } from './types';

/** The body reads "Ana Kovač · Mathematics: 3 → 4", with the period added for a final grade. */
function defineGradeAlert(title: LocalizedText): AlertTable[string] {
    return defineAlert(
        title,
        ({ period }, language) =>
            period && localizeText(FINAL_PERIOD_LABELS[period as FinalPeriod], language),
        ({ subjectName, value, previousValue }) =>
            `${subjectName}: ${previousValue ? `${previousValue} → ${value}` : value}`,
    );
}

export const gradesAlerts: AlertTable = {
    grade_added: defineGradeAlert({ en: 'New grade', sr: 'Нова оцјена' }),
    grade_corrected: defineGradeAlert({ en: 'Grade corrected', sr: 'Исправљена оцјена' }),
    final_grade_added: defineGradeAlert({ en: 'Final grade', sr: 'Закључна оцјена' }),
    final_grade_corrected: defineGradeAlert({
        en: 'Final grade corrected',
        sr: 'Исправљена закључна оцјена',
    }),
};

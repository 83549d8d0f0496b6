import { localizeText, type AlertTable, type LocalizedText } from '../core';
import { FINAL_PERIOD_LABELS } from './labels';
import type { FinalPeriod } from './types';

/** The body reads "Ana Kovač · Mathematics: 3 → 4", with the period added for a final grade. */
function createGradeAlert(title: LocalizedText): AlertTable[string] {
    return ({ studentName, subjectName, period, value, previousValue }, language) => {
        const values = previousValue ? `${previousValue} → ${value}` : value;
        const periodLabel =
            period && localizeText(FINAL_PERIOD_LABELS[period as FinalPeriod], language);
        return {
            title: localizeText(title, language),
            body: [studentName, periodLabel, `${subjectName}: ${values}`]
                .filter(Boolean)
                .join(' · '),
        };
    };
}

export const gradesAlerts: AlertTable = {
    grade_added: createGradeAlert({ en: 'New grade', sr: 'Нова оцјена' }),
    grade_corrected: createGradeAlert({ en: 'Grade corrected', sr: 'Исправљена оцјена' }),
    final_grade_added: createGradeAlert({ en: 'Final grade', sr: 'Закључна оцјена' }),
    final_grade_corrected: createGradeAlert({
        en: 'Final grade corrected',
        sr: 'Исправљена закључна оцјена',
    }),
};

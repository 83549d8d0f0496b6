import {
    formatDate,
    localizeText,
    type AlertTable,
    type Language,
    type LocalizedText,
    type TextParams,
} from '../core';

const ONE_LESSON: LocalizedText = {
    en: '{{studentName}} · {{subjectName}}, lesson {{lessonNo}}, {{dates}}',
    sr: '{{studentName}} · {{subjectName}}, {{lessonNo}}. час, {{dates}}',
};
const SEVERAL_LESSONS: LocalizedText = {
    en: '{{studentName}} · {{lessonCount}} lessons, {{dates}}',
    sr: '{{studentName}} · {{dates}}, број часова: {{lessonCount}}',
};

function formatBody(params: TextParams, language: Language): string {
    const dates = [...new Set([params.firstDate ?? params.date, params.date])]
        .map((date) => formatDate(String(date), language))
        .join(' – ');
    const text = Number(params.lessonCount) > 1 ? SEVERAL_LESSONS : ONE_LESSON;
    return localizeText(text, language, { ...params, dates });
}

function defineAlert(title: LocalizedText): AlertTable[string] {
    return (params, language) => ({
        title: localizeText(title, language),
        body: formatBody(params, language),
    });
}

export const absencesAlerts: AlertTable = {
    absence_new: defineAlert({ en: 'New absence', sr: 'Нови изостанак' }),
    absence_excused: defineAlert({ en: 'Absence excused', sr: 'Изостанак је оправдан' }),
    absence_unexcused: defineAlert({ en: 'Absence not excused', sr: 'Изостанак је неоправдан' }),
};

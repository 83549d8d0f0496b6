import {
    defineAlert,
    formatDateSpan,
    localizeText,
    type AlertTable,
    type Language,
    type LocalizedText,
    type TextParams,
} from '../core';

const ONE_LESSON: LocalizedText = {
    en: '{{subjectName}}, lesson {{lessonNo}}, {{dates}}',
    sr: '{{subjectName}}, {{lessonNo}}. час, {{dates}}',
};

const SEVERAL_LESSONS: LocalizedText = {
    en: '{{lessonCount}} lessons, {{dates}}',
    sr: '{{dates}}, број часова: {{lessonCount}}',
};

function formatLessons(params: TextParams, language: Language): string {
    const span = {
        startDate: String(params.firstDate ?? params.date),
        endDate: String(params.date),
    };
    const text = Number(params.lessonCount) > 1 ? SEVERAL_LESSONS : ONE_LESSON;
    return localizeText(text, language, {
        ...params,
        dates: formatDateSpan(span, language, 'short'),
    });
}

export const absencesAlerts: AlertTable = {
    absence_new: defineAlert({ en: 'New absence', sr: 'Нови изостанак' }, formatLessons),
    absence_excused: defineAlert(
        { en: 'Absence excused', sr: 'Изостанак је оправдан' },
        formatLessons,
    ),
    absence_unexcused: defineAlert(
        { en: 'Absence not excused', sr: 'Изостанак је неоправдан' },
        formatLessons,
    ),
};

import {
    formatDate,
    formatDateSpan,
    localizeText,
    type AlertTable,
    type Language,
    type TextParams,
} from '../core';
import { formatFollowedWeekday } from './labels';

const TEXTS = {
    holiday: { en: 'No school', sr: 'Нема наставе' },
    makeUpDay: { en: 'Make-up day', sr: 'Надокнада наставе' },
    lessonCancelled: { en: 'Lesson cancelled', sr: 'Час је отказан' },
    lessonChanged: { en: 'Timetable change', sr: 'Измјена распореда' },
    changeWithdrawn: { en: 'Timetable change withdrawn', sr: 'Измјена распореда је повучена' },
    lessonNo: { en: 'lesson {{lessonNo}}', sr: '{{lessonNo}}. час' },
    substitute: { en: 'substitute: {{substituteName}}', sr: 'замјена: {{substituteName}}' },
    room: { en: 'room: {{room}}', sr: 'учионица: {{room}}' },
};

/** "Ana Kovač: Physics · Tue 17 Nov". Staff alerts have no student, so `prefix` may be empty. */
function formatBody(prefix: TextParams[string], details: TextParams[string][]): string {
    const text = details.filter(Boolean).join(' · ');
    return prefix ? `${prefix}: ${text}` : text;
}

function formatAlertDate(date: TextParams[string], language: Language): string {
    return formatDate(String(date), language, 'shortWithWeekday');
}

function formatLessonBody(params: TextParams, language: Language): string {
    return formatBody(params.studentName ?? params.className, [
        params.subjectName,
        formatAlertDate(params.date, language),
        localizeText(TEXTS.lessonNo, language, params),
        params.substituteName && localizeText(TEXTS.substitute, language, params),
        params.room && localizeText(TEXTS.room, language, params),
    ]);
}

export const timetableAlerts: AlertTable = {
    holiday: (params, language) => ({
        title: localizeText(TEXTS.holiday, language),
        body: formatBody(params.studentName, [
            params.name,
            formatDateSpan(
                { startDate: String(params.date), endDate: String(params.endDate) },
                language,
            ),
        ]),
    }),
    make_up_day: (params, language) => ({
        title: localizeText(TEXTS.makeUpDay, language),
        body: formatBody(params.studentName, [
            params.name,
            formatAlertDate(params.date, language),
            formatFollowedWeekday(Number(params.followsWeekday), language),
        ]),
    }),
    timetable_change_withdrawn: (params, language) => ({
        title: localizeText(TEXTS.changeWithdrawn, language),
        body: formatBody(params.studentName ?? params.className, [
            params.subjectName ?? params.name,
            formatAlertDate(params.date, language),
        ]),
    }),
    lesson_cancelled: (params, language) => ({
        title: localizeText(TEXTS.lessonCancelled, language),
        body: formatLessonBody(params, language),
    }),
    lesson_changed: (params, language) => ({
        title: localizeText(TEXTS.lessonChanged, language),
        body: formatLessonBody(params, language),
    }),
};

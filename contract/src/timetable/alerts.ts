import {
    defineAlert,
    formatDate,
    formatDateSpan,
    localizeText,
    type AlertTable,
    type Language,
    type LocalizedText,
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

/** A teacher's alert has no student, so it names the class instead. */
function formatClass({ studentName, className }: TextParams): TextParams[string] {
    return studentName ? null : className;
}

function formatAlertDate({ date }: TextParams, language: Language): string {
    return formatDate(String(date), language, 'shortWithWeekday');
}

function defineLessonAlert(title: LocalizedText): AlertTable[string] {
    return defineAlert(
        title,
        formatClass,
        ({ subjectName }) => subjectName,
        formatAlertDate,
        TEXTS.lessonNo,
        (params, language) =>
            params.substituteName && localizeText(TEXTS.substitute, language, params),
        (params, language) => params.room && localizeText(TEXTS.room, language, params),
    );
}

export const timetableAlerts: AlertTable = {
    holiday: defineAlert(
        TEXTS.holiday,
        ({ name }) => name,
        ({ date, endDate }, language) =>
            formatDateSpan({ startDate: String(date), endDate: String(endDate) }, language),
    ),
    make_up_day: defineAlert(
        TEXTS.makeUpDay,
        ({ name }) => name,
        formatAlertDate,
        ({ followsWeekday }, language) => formatFollowedWeekday(Number(followsWeekday), language),
    ),
    timetable_change_withdrawn: defineAlert(
        TEXTS.changeWithdrawn,
        formatClass,
        ({ subjectName, name }) => subjectName ?? name,
        formatAlertDate,
    ),
    lesson_cancelled: defineLessonAlert(TEXTS.lessonCancelled),
    lesson_changed: defineLessonAlert(TEXTS.lessonChanged),
};

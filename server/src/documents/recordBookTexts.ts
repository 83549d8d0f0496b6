import {
    ABSENCE_TOTAL_LABELS,
    FINAL_PERIOD_LABELS,
    localizeText,
    type Language,
} from '@zvono/contract';

const TEXTS = {
    title: { en: 'Record book extract', sr: 'Извод из ђачке књижице' },
    informative: { en: 'For information only', sr: 'Информативни примјерак' },
    disclaimer: {
        en: 'An informative extract from the e-diary. It is not an official certificate.',
        sr: 'Информативни извод из електронског дневника. Није јавна исправа.',
    },
    birthDate: { en: 'Date of birth', sr: 'Датум рођења' },
    studentNo: { en: 'Student no.', sr: 'Евиденциони број' },
    schoolYear: { en: 'School year', sr: 'Школска година' },
    inProgress: { en: 'in progress', sr: 'у току' },
    className: { en: 'Class', sr: 'Одјељење' },
    programme: { en: 'Programme', sr: 'Смјер' },
    classTeacher: { en: 'Class teacher', sr: 'Одјељењски старјешина' },
    guardians: { en: 'Guardians', sr: 'Родитељи/старатељи' },
    subject: { en: 'Subject', sr: 'Предмет' },
    average: { en: 'Average', sr: 'Просјек' },
    term1: FINAL_PERIOD_LABELS.term1,
    yearEnd: FINAL_PERIOD_LABELS.year,
    overall: { en: 'Overall average and success', sr: 'Укупан просјек и општи успјех' },
    behaviour: { en: 'Behaviour', sr: 'Владање' },
    absences: { en: 'Absences', sr: 'Изостанци' },
    ...ABSENCE_TOTAL_LABELS,
    activities: { en: 'Activities', sr: 'Секције' },
    commendations: { en: 'Commendations', sr: 'Похвале' },
    omittedYears: {
        en: 'School years not included in this extract',
        sr: 'Школске године које нису обухваћене овим изводом',
    },
};

export type RecordBookTexts = Record<keyof typeof TEXTS, string>;

export function getRecordBookTexts(language: Language): RecordBookTexts {
    const entries = Object.entries(TEXTS).map(([key, text]) => [key, localizeText(text, language)]);
    return Object.fromEntries(entries);
}

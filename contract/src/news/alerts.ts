import { localizeText, type AlertTable, type LocalizedText } from '../core';

const SCHOOL_TITLE: LocalizedText = { en: 'School news', sr: 'Вијест из школе' };
const CLASS_TITLE: LocalizedText = {
    en: 'News for class {{className}}',
    sr: 'Вијест за одјељење {{className}}',
};

export const newsAlerts: AlertTable = {
    news_published: (params, language) => ({
        title: localizeText(params.className ? CLASS_TITLE : SCHOOL_TITLE, language, params),
        // Staff receive this alert without a student.
        body: [params.studentName, params.title].filter(Boolean).join(' · '),
    }),
};

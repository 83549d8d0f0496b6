import { defineAlert, localizeText, type AlertTable, type LocalizedText } from '../core';

const SCHOOL_TITLE: LocalizedText = { en: 'School news', sr: 'Школска вијест' };
const CLASS_TITLE: LocalizedText = {
    en: 'News for class {{className}}',
    sr: 'Вијест за одјељење {{className}}',
};

export const newsAlerts: AlertTable = {
    news_published: defineAlert(
        (params, language) =>
            localizeText(params.className ? CLASS_TITLE : SCHOOL_TITLE, language, params),
        ({ title }) => title,
    ),
};

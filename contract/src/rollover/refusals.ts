import type { RefusalTable } from '../core';

export const rolloverRefusals = {
    new_year_not_later: {
        en: 'The new school year needs its own name, and must begin after the old one.',
        sr: 'Нова школска година мора имати свој назив и почети послије претходне.',
    },
    source_year_not_started: {
        en: 'A school year that has not begun cannot be closed.',
        sr: 'Школска година која није почела не може се закључити.',
    },
    new_class_missing: {
        en: 'The new school year has no class {{name}}.',
        sr: 'У новој школској години нема одјељења {{name}}.',
    },
} satisfies RefusalTable;

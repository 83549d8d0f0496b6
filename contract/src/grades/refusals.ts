import type { RefusalTable } from '../core';

export const gradesRefusals = {
    grade_out_of_range: {
        field: 'value',
        constraint: 'grades_value_check',
        en: 'A grade must be a whole number from 1 to 5.',
        sr: 'Оцјена мора бити цијели број од 1 до 5.',
    },
    grade_student_repeated: {
        en: 'A student can get only one grade in one save.',
        sr: 'У једном уносу ученик може добити само једну оцјену.',
    },
    export_too_large: {
        en: 'This export would have more than {{max}} rows. Export one class at a time.',
        sr: 'Овај извоз би имао више од {{max}} редова. Извезите једно по једно одјељење.',
    },
} satisfies RefusalTable;

import type { RefusalTable } from '../core';

export const recordBookRefusals = {
    no_record_books: {
        status: 404,
        en: 'There is no record book here that you can print.',
        sr: 'Овдје нема ђачких књижица које можете одштампати.',
    },
} satisfies RefusalTable;

import type { RefusalTable } from '../core';

export const invitesRefusals = {
    invitee_has_login: {
        en: 'This person already has a login. Unlink it before issuing a new code.',
        sr: 'Ова особа већ има налог. Уклоните везу са њим прије издавања новог кода.',
    },
    invitee_retired: {
        en: 'This person no longer works at the school.',
        sr: 'Ова особа више не ради у школи.',
    },
} satisfies RefusalTable;

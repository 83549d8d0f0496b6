import type { RefusalTable } from '../core';

export const absencesRefusals = {
    absence_exists: {
        constraint: 'absences_lesson_key',
        en: 'This student is already marked absent from this lesson.',
        sr: 'Изостанак са овог часа је већ уписан.',
    },
    absence_decision_forbidden: {
        status: 403,
        en: 'Only the class teacher can decide an absence.',
        sr: 'О изостанку одлучује само одјељењски старјешина.',
    },
    absence_revert_forbidden: {
        status: 403,
        en: 'Only an administrator can revert an absence to pending.',
        sr: 'Само администратор може вратити изостанак међу нерегулисане.',
    },
    absence_already_decided: {
        en: 'This absence has already been decided. An administrator can revert it to pending.',
        sr: 'О овом изостанку је већ одлучено. Администратор га може вратити међу нерегулисане.',
    },
} satisfies RefusalTable;

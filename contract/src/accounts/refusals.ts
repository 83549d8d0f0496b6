import type { RefusalTable } from '../core';

export const accountsRefusals = {
    invalid_email: { en: 'Enter a valid e-mail address.', sr: 'Унесите исправну имејл адресу.' },
    invalid_credentials: {
        status: 401,
        en: 'Wrong e-mail or password.',
        sr: 'Погрешна имејл адреса или лозинка.',
    },
} satisfies RefusalTable;

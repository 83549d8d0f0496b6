import type { RefusalTable } from '../core';
import { MIN_PASSWORD_LENGTH } from './credentials';

export const accountsRefusals = {
    invalid_email: { en: 'Enter a valid e-mail address.', sr: 'Унесите исправну имејл адресу.' },
    invalid_credentials: {
        status: 401,
        en: 'Wrong e-mail or password.',
        sr: 'Погрешна имејл адреса или лозинка.',
    },
    invalid_code: {
        field: 'code',
        en: 'Code invalid or expired',
        sr: 'Код је неважећи или је истекао',
    },
    wrong_password: { field: 'password', en: 'Wrong password.', sr: 'Погрешна лозинка.' },
    password_too_short: {
        en: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
        sr: `Унесите најмање ${MIN_PASSWORD_LENGTH} знакова.`,
    },
    existing_password_required: {
        field: 'password',
        en: 'This e-mail already has an account. Enter its password to add the code to it.',
        sr: 'За ову имејл адресу већ постоји налог. Унесите његову лозинку да бисте му додали код.',
    },
    email_taken: {
        en: 'This address belongs to an existing account. Use “Forgot your password?” to get back into it.',
        sr: 'Ова адреса припада постојећем налогу. Да бисте му поново приступили, изаберите „Заборавили сте лозинку?“.',
    },
    already_linked: {
        field: 'code',
        en: 'Your account is already linked to this person. The code is for someone else’s account.',
        sr: 'Ваш налог је већ повезан са овом особом. Код је намијењен другом налогу.',
    },
    last_admin: {
        en: '{{schoolName}} would be left without an administrator. Add another one and wait until they have signed in.',
        sr: 'Школа ({{schoolName}}) би остала без администратора. Прво додајте другог и сачекајте да се пријави.',
    },
} satisfies RefusalTable;

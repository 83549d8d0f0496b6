import type { LocalizedText } from './language';

export type RefusalDefinition = LocalizedText & {
    /** The HTTP status; 422 by default. */
    status?: number;
    /** The input field the message is shown beside. */
    field?: string;
    /** The SQL constraint whose violation produces this refusal. */
    constraint?: string;
};

export type RefusalTable = Record<string, RefusalDefinition>;

export const coreRefusals = {
    not_signed_in: { status: 401, en: 'Please sign in again.', sr: 'Пријавите се поново.' },
    forbidden: {
        status: 403,
        en: 'You are not allowed to do this.',
        sr: 'Немате дозволу за ову радњу.',
    },
    not_found: {
        status: 404,
        en: 'This was removed or is not available to you.',
        sr: 'Ово је уклоњено или вам није доступно.',
    },
    too_large: { status: 413, en: 'This is too large to send.', sr: 'Ово је превелико за слање.' },
    too_many_requests: {
        status: 429,
        en: 'Too many attempts. Try again in a few minutes.',
        sr: 'Превише покушаја. Покушајте поново за неколико минута.',
    },
    server_error: {
        status: 500,
        en: 'Something went wrong on our side. Please try again.',
        sr: 'Дошло је до грешке на серверу. Покушајте поново.',
    },
    unavailable: {
        status: 503,
        en: 'Zvono cannot be reached. Check your connection and try again.',
        sr: 'Звоно тренутно није доступно. Провјерите везу и покушајте поново.',
    },
    malformed_request: {
        en: 'The request could not be read.',
        sr: 'Захтјев није могуће прочитати.',
    },
    required: { en: 'This field is required.', sr: 'Ово поље је обавезно.' },
    invalid_value: { en: 'This value is not valid.', sr: 'Ова вриједност није исправна.' },
    invalid_date: { en: 'Enter a valid date.', sr: 'Унесите исправан датум.' },
    invalid_time: { en: 'Enter a time such as 08:00.', sr: 'Унесите вријеме, на примјер 08:00.' },
    end_before_start: {
        en: 'The end must be after the start.',
        sr: 'Крај мора бити послије почетка.',
    },
    text_too_long: {
        en: 'Use at most {{max}} characters.',
        sr: 'Највећи дозвољени број знакова је {{max}}.',
    },
    too_many_items: {
        en: 'At most {{max}} can be saved at once.',
        sr: 'Највећи број ставки у једном уносу је {{max}}.',
    },
    duplicate: { en: 'This already exists.', sr: 'Ово већ постоји.' },
    in_use: {
        en: 'This cannot be deleted because it has {{records}}.',
        sr: 'Брисање није могуће јер постоје повезани подаци: {{records}}.',
    },
    already_saved: {
        en: 'Your earlier save did go through, without these last changes. Check it before saving again.',
        sr: 'Претходни унос је ипак сачуван, без посљедњих измјена. Провјерите га прије новог чувања.',
    },
    year_closed: {
        en: 'This school year is over and can no longer be changed.',
        sr: 'Ова школска година је завршена и више се не може мијењати.',
    },
    date_in_future: {
        field: 'date',
        en: 'The date cannot be in the future.',
        sr: 'Датум не може бити у будућности.',
    },
    date_outside_year: {
        field: 'date',
        en: 'The date must be within the school year.',
        sr: 'Датум мора бити у оквиру школске године.',
    },
    student_not_on_roster: {
        field: 'studentId',
        en: 'This student does not take this subject.',
        sr: 'Овај ученик не похађа овај предмет.',
    },
} satisfies RefusalTable;

import type { RefusalTable } from '../core';

export const linksRefusals = {
    link_scheme_not_allowed: {
        en: 'Only web pages can be linked. The address must start with http:// or https://.',
        sr: 'Дозвољене су само веб-странице. Адреса мора почињати са http:// или https://.',
    },
    link_url_invalid: {
        en: 'Enter a web address such as www.example.org.',
        sr: 'Унесите веб-адресу, на примјер www.example.org.',
    },
    link_url_has_credentials: {
        en: 'Enter a web address without a user name or password.',
        sr: 'Унесите веб-адресу без корисничког имена и лозинке.',
    },
    link_not_opened: {
        en: 'No browser could open this page. Copy the address instead.',
        sr: 'Страницу није могуће отворити у прегледачу. Копирајте адресу.',
    },
    link_not_copied: {
        en: 'The address could not be copied. Select it and copy it yourself.',
        sr: 'Адресу није могуће копирати. Означите је и копирајте ручно.',
    },
} satisfies RefusalTable;

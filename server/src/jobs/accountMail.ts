import { localizeText, type Language, type LocalizedText, type TextParams } from '@zvono/contract';
import type { Mail } from '../adapters/mailer';

type MailTemplate = { subject: LocalizedText; paragraphs: LocalizedText[] };

const CODE_PARAGRAPH: LocalizedText = { en: 'Your code: {{code}}', sr: 'Ваш код: {{code}}' };

const EMAIL_CODE_PARAGRAPHS: LocalizedText[] = [
    CODE_PARAGRAPH,
    {
        en: 'It is valid for {{minutes}} minutes. Do not share it. If you did not ask for it, ignore this message.',
        sr: 'Важи {{minutes}} минута. Не дајте га никоме. Ако га нисте тражили, занемарите ову поруку.',
    },
];

const MAIL_TEMPLATES = {
    invite: {
        subject: {
            en: 'Your invitation to Zvono: {{schoolName}}',
            sr: 'Позивница за Звоно: {{schoolName}}',
        },
        paragraphs: [
            {
                en: '{{schoolName}} invites you to Zvono, the official e-diary.',
                sr: '{{schoolName}} вас позива у Звоно, званични е-дневник.',
            },
            { en: '{{roleLabel}}: {{personName}}', sr: '{{roleLabel}}: {{personName}}' },
            CODE_PARAGRAPH,
            {
                en: 'Open this link, or choose “I have a code” in the app:\n{{url}}',
                sr: 'Отворите овај линк или у апликацији изаберите „Имам код“:\n{{url}}',
            },
            {
                en: 'The code is for you alone and works once. Valid until: {{expiryDate}}',
                sr: 'Код је само за вас и може се употријебити једном. Рок важења: {{expiryDate}}',
            },
        ],
    },
    confirm_email: {
        subject: { en: 'Zvono: confirm your e-mail', sr: 'Звоно: потврдите имејл адресу' },
        paragraphs: [
            {
                en: 'Enter this code in Settings to confirm that this address is yours.',
                sr: 'Унесите овај код у Подешавањима да бисте потврдили да је ова адреса ваша.',
            },
            ...EMAIL_CODE_PARAGRAPHS,
        ],
    },
    reset_password: {
        subject: { en: 'Zvono: set a new password', sr: 'Звоно: поставите нову лозинку' },
        paragraphs: [
            {
                en: 'Enter this code in Zvono to set a new password.',
                sr: 'Унесите овај код у Звоно да бисте поставили нову лозинку.',
            },
            ...EMAIL_CODE_PARAGRAPHS,
        ],
    },
    claim_email: {
        subject: { en: 'Zvono: start a new account', sr: 'Звоно: отворите нови налог' },
        paragraphs: [
            {
                en: 'Enter this code in Zvono to start a new account with this address.',
                sr: 'Унесите овај код у Звоно да бисте отворили нови налог са овом адресом.',
            },
            ...EMAIL_CODE_PARAGRAPHS,
        ],
    },
    password_changed: {
        subject: { en: 'Zvono: your password was changed', sr: 'Звоно: лозинка је промијењена' },
        paragraphs: [
            {
                en: 'The password of your Zvono account was changed, and your other devices were signed out.',
                sr: 'Лозинка вашег налога у Звону је промијењена, а остали уређаји су одјављени.',
            },
            {
                en: 'If this was not you, choose “Forgot your password?” on the sign-in screen and tell your school.',
                sr: 'Ако то нисте били ви, на екрану за пријаву изаберите „Заборавили сте лозинку?“ и обавијестите школу.',
            },
        ],
    },
} satisfies Record<string, MailTemplate>;

export function buildAccountMail(
    templateName: keyof typeof MAIL_TEMPLATES,
    { email, language }: { email: string; language: Language },
    params: TextParams = {},
): Mail {
    const { subject, paragraphs } = MAIL_TEMPLATES[templateName];
    return {
        to: email,
        subject: localizeText(subject, language, params),
        text: paragraphs.map((text) => localizeText(text, language, params)).join('\n\n'),
    };
}

import type { RefusalTable } from '../core';

export const messagesRefusals = {
    message_empty: {
        en: 'Write a message or add an attachment.',
        sr: 'Напишите поруку или додајте прилог.',
    },
    recipient_not_allowed: {
        status: 403,
        en: 'You cannot write to this person about this student.',
        sr: 'Овој особи не можете писати у вези са овим учеником.',
    },
    conversation_closed: {
        en: 'This conversation is closed, so it takes no new messages.',
        sr: 'Разговор је затворен, па слање нових порука није могуће.',
    },
    class_has_no_parents: {
        en: 'No parent of this class has joined Zvono yet.',
        sr: 'Још ниједан родитељ из овог одјељења нема налог.',
    },
    excuse_needs_guardian: {
        status: 403,
        en: 'Only a parent or guardian can send an excuse.',
        sr: 'Оправдање може послати само родитељ или старатељ.',
    },
    excuse_needs_class_teacher: {
        en: 'There is no class teacher to send this excuse to. Please contact the school.',
        sr: 'Нема одјељењског старјешине коме би се оправдање послало. Обратите се школи.',
    },
    too_many_attachments: {
        en: 'A message can have at most 5 attachments.',
        sr: 'Порука може имати највише 5 прилога.',
    },
    attachment_too_large: {
        status: 413,
        en: 'This file is too large. The size limit is 10 MB.',
        sr: 'Датотека је превелика. Највећа дозвољена величина је 10 MB.',
    },
    attachment_type_unsupported: {
        en: 'Only photos (JPEG, PNG, HEIC) and PDF or DOCX documents can be attached.',
        sr: 'Могу се приложити само фотографије (JPEG, PNG, HEIC) и PDF или DOCX документи.',
    },
    attachment_unreadable: {
        en: 'This photo could not be opened here. Save it as JPEG or PNG and try again.',
        sr: 'Ову фотографију овдје није могуће отворити. Сачувајте је као JPEG или PNG и покушајте поново.',
    },
    attachment_missing: {
        en: 'An attachment is no longer available. Please attach it again.',
        sr: 'Прилог више није доступан. Приложите га поново.',
    },
    upload_quota_exceeded: {
        status: 413,
        en: 'You have reached the yearly limit of attachments. You can still send text.',
        sr: 'Достигли сте годишње ограничење за прилоге. И даље можете слати текст.',
    },
    too_many_uploads: {
        status: 429,
        en: 'You have reached the daily limit of attachments. Try again tomorrow.',
        sr: 'Достигли сте дневно ограничење броја прилога. Покушајте поново сутра.',
    },
} satisfies RefusalTable;

import type { RefusalTable } from '../core';

export const activitiesRefusals = {
    list_full: {
        en: 'This list holds at most {{max}} entries. Delete one before adding another.',
        sr: 'Највећи број ставки на овом списку је {{max}}. Обришите неку прије додавања нове.',
    },
    activity_archived: {
        en: 'This activity has ended and takes no members.',
        sr: 'Ова секција више не ради и не прима чланове.',
    },
    activity_requests_closed: {
        en: 'This activity is not taking requests at the moment.',
        sr: 'Ова секција тренутно не прима пријаве.',
    },
    activity_member_exists: {
        constraint: 'activity_members_current_key',
        en: 'This student is already a member or has already asked to join.',
        sr: 'Овај ученик је већ члан или је пријава већ послата.',
    },
    activity_status_changed: {
        en: 'This is not possible for the current status of the request or membership.',
        sr: 'То није могуће у тренутном статусу пријаве или чланства.',
    },
    activity_students_required: {
        en: 'Choose at least one student.',
        sr: 'Изаберите бар једног ученика.',
    },
} satisfies RefusalTable;

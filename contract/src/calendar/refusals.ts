import { coreRefusals, type RefusalTable } from '../core';

export const calendarRefusals = {
    event_end_before_start: {
        ...coreRefusals.end_before_start,
        constraint: 'calendar_events_order_check',
        field: 'end',
    },
    event_too_long: {
        constraint: 'calendar_events_span_check',
        field: 'end',
        en: 'An event can last a year at most.',
        sr: 'Догађај може трајати највише годину дана.',
    },
    too_many_reminders: {
        en: 'You can keep at most {{max}} reminders. Delete some old ones first.',
        sr: 'Можете имати највише {{max}} подсјетника. Прво обришите неке старе.',
    },
} satisfies RefusalTable;

import { addDays, listUpcomingReminders } from '@zvono/contract';
import { expect, test } from 'vitest';

const NOW = new Date('2026-11-10T12:00:00Z');

function buildReminder(overrides = {}) {
    return {
        id: 'reminder',
        ownerProfileId: 'profile',
        title: 'Pay for the trip',
        description: '',
        start: '2026-11-12T15:30:00Z',
        end: null,
        allDay: false,
        ...overrides,
    };
}

function listTriggerTimes(...eventLists) {
    const calendars = eventLists.map((events, index) => ({
        membershipId: `membership ${index}`,
        timeZone: 'Europe/Sarajevo',
        events,
    }));
    return listUpcomingReminders(calendars, NOW).map(({ triggerAt }) => triggerAt);
}

test('an all-day reminder triggers at 07:00 on the school’s clock', () => {
    const reminder = buildReminder({ start: '2026-11-11T23:00:00Z', allDay: true });
    expect(listTriggerTimes([reminder])).toEqual(['2026-11-12T06:00:00.000Z']);
});

test.each([
    ['a past reminder', { start: '2026-11-10T11:59:00Z' }],
    ['a school event', { ownerProfileId: null }],
])('%s is not scheduled', (_name, overrides) => {
    expect(listTriggerTimes([buildReminder(overrides)])).toEqual([]);
});

test('a reminder in two children’s calendars is scheduled once', () => {
    expect(listTriggerTimes([buildReminder()], [buildReminder()])).toHaveLength(1);
});

test('only the nearest 50 reminders are scheduled', () => {
    const starts = Array.from(
        { length: 60 },
        (_item, index) => `${addDays('2026-11-11', index)}T10:00:00.000Z`,
    );
    const reminders = starts.map((start) => buildReminder({ id: start, start })).reverse();
    expect(listTriggerTimes(reminders)).toEqual(starts.slice(0, 50));
});

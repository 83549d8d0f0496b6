import { addDays, convertSpanToEventTimes, getWeekStart, type ClockTime } from '@zvono/contract';
import { insertRow, type RowValues } from '../../server/src/db/rows';
import type { SampleContext } from './types';

const TIME_ZONE = 'Europe/Sarajevo';

type EventPlan = {
    title: string;
    description?: string;
    /** Days from this week's Monday. */
    dayOffset: number;
    dayCount?: number;
    startTime?: ClockTime;
    endTime?: ClockTime;
};

const GRAMMAR_SCHOOL_EVENTS: EventPlan[] = [
    {
        title: 'Humanitarni bazar',
        description: 'Hol škole',
        dayOffset: -18,
        startTime: '12:00',
        endTime: '15:00',
    },
    {
        title: 'Veče poezije',
        description: 'Školska biblioteka',
        dayOffset: 4,
        startTime: '18:00',
        endTime: '19:30',
    },
    {
        title: 'Školsko takmičenje iz matematike',
        dayOffset: 12,
        startTime: '09:00',
        endTime: '12:00',
    },
    {
        title: 'Dani nauke',
        description: 'Radionice i izložba učeničkih radova.',
        dayOffset: 22,
        dayCount: 3,
    },
    { title: 'Dan otvorenih vrata', dayOffset: 38, startTime: '17:00', endTime: '19:00' },
];
const GRAMMAR_CLASS_EVENTS: EventPlan[] = [
    {
        title: 'Sistematski pregled',
        description: 'Ponijeti zdravstvenu knjižicu.',
        dayOffset: 1,
        startTime: '13:30',
    },
    {
        title: 'Roditeljski sastanak',
        description: 'Učionica 12',
        dayOffset: 10,
        startTime: '18:00',
        endTime: '19:00',
    },
    {
        title: 'Izlet na Kozaru',
        description: 'Polazak ispred škole.',
        dayOffset: 33,
        startTime: '07:30',
        endTime: '19:00',
    },
];
const MUSIC_SCHOOL_EVENTS: EventPlan[] = [
    { title: 'Interni čas klavirskog odsjeka', dayOffset: 3, startTime: '19:00', endTime: '20:00' },
    {
        title: 'Koncert učenika',
        description: 'Velika sala. Ulaz je slobodan.',
        dayOffset: 17,
        startTime: '19:00',
        endTime: '20:30',
    },
    { title: 'Takmičenje muzičkih škola', dayOffset: 44, dayCount: 4 },
];
const MUSIC_CLASS_EVENTS: EventPlan[] = [
    { title: 'Roditeljski sastanak', dayOffset: 8, startTime: '19:00', endTime: '19:45' },
];
const PARENT_REMINDERS: EventPlan[] = [{ title: 'Uplatiti prvu ratu za izlet', dayOffset: 11 }];
const STUDENT_REMINDERS: EventPlan[] = [
    { title: 'Vratiti knjigu u biblioteku', dayOffset: 9, startTime: '13:15' },
];

export async function seedCalendar({
    transaction,
    today,
    profileIds,
    grammarSchool,
    musicSchool,
}: SampleContext): Promise<void> {
    async function insertEvents(plans: EventPlan[], scope: RowValues): Promise<void> {
        for (const {
            dayOffset,
            dayCount = 1,
            startTime = null,
            endTime = null,
            ...texts
        } of plans) {
            const startDate = addDays(getWeekStart(today), dayOffset);
            const span = {
                startDate,
                endDate: addDays(startDate, dayCount - 1),
                startTime,
                endTime,
            };
            const { start, end, allDay } = convertSpanToEventTimes(span, TIME_ZONE);
            await insertRow(transaction, 'calendar_events', {
                ...scope,
                ...texts,
                startAt: start,
                endAt: end,
                allDay,
            });
        }
    }

    await insertEvents(GRAMMAR_SCHOOL_EVENTS, { schoolId: grammarSchool.id });
    await insertEvents(GRAMMAR_CLASS_EVENTS, { classId: grammarSchool.classes[0].id });
    await insertEvents(MUSIC_SCHOOL_EVENTS, { schoolId: musicSchool.id });
    await insertEvents(MUSIC_CLASS_EVENTS, { classId: musicSchool.classes[0].id });
    await insertEvents(PARENT_REMINDERS, {
        schoolId: grammarSchool.id,
        ownerProfileId: profileIds.parent,
    });
    await insertEvents(STUDENT_REMINDERS, {
        schoolId: grammarSchool.id,
        ownerProfileId: profileIds.student,
    });
}

import * as z from 'zod';
import {
    createRequiredTextSchema,
    dateSchema,
    idSchema,
    type IsoDate,
    type LocalizedText,
} from '../core';

export const TEST_KINDS = ['test', 'written', 'exam'] as const;
export type TestKind = (typeof TEST_KINDS)[number];

export const TEST_KIND_LABELS: Record<TestKind, LocalizedText> = {
    test: { en: 'Test', sr: 'Контролни рад' },
    written: { en: 'Written assignment', sr: 'Писмени задатак' },
    exam: { en: 'Exam', sr: 'Испит' },
};

const MAX_TOPIC_LENGTH = 300;

export type TestAnnouncement = {
    id: string;
    classId: string;
    subjectId: string;
    subjectName: string;
    date: IsoDate;
    kind: TestKind;
    topic: string;
};

const editableFields = {
    kind: z.enum(TEST_KINDS),
    topic: createRequiredTextSchema(MAX_TOPIC_LENGTH),
    date: dateSchema,
};

export const testAnnouncementSchema = z.object({
    classId: idSchema.optional(),
    subjectId: idSchema,
    ...editableFields,
});
export type TestAnnouncementInput = z.infer<typeof testAnnouncementSchema>;

export const testAnnouncementPatchSchema = z.object(editableFields).partial();

export const testFilterSchema = z
    .object({
        studentId: idSchema,
        classId: idSchema,
        subjectId: idSchema,
        yearId: idSchema,
        currentYearOf: idSchema,
    })
    .partial();
export type TestFilter = z.infer<typeof testFilterSchema>;

export type TestSchedule = { upcoming: TestAnnouncement[]; past: TestAnnouncement[] };

/** Both lists start with the test nearest to `today`. Today's tests are upcoming. */
export function splitTestsByDate(tests: TestAnnouncement[], today: IsoDate): TestSchedule {
    const oldestFirst = [...tests].sort((first, second) => first.date.localeCompare(second.date));
    return {
        upcoming: oldestFirst.filter(({ date }) => date >= today),
        past: oldestFirst.filter(({ date }) => date < today).reverse(),
    };
}

import * as z from 'zod';
import {
    createTextSchema,
    dateSchema,
    idSchema,
    localizeText,
    nameSchema,
    type IsoDate,
    type Language,
    type LocalizedText,
} from '../core';
import { TERMS, type Term } from '../school/years';
import {
    BEHAVIOUR_GRADE_LABELS,
    BEHAVIOUR_GRADES,
    isBehaviourGrade,
    type BehaviourGrade,
} from './behaviour';

export const CONDUCT_KINDS = ['behaviourGrade', 'commendation', 'measure'] as const;
export type ConductKind = (typeof CONDUCT_KINDS)[number];

export const CONDUCT_KIND_LABELS: Record<ConductKind, LocalizedText> = {
    behaviourGrade: { en: 'Behaviour grade', sr: 'Оцјена из владања' },
    commendation: { en: 'Commendation', sr: 'Похвала' },
    measure: { en: 'Disciplinary measure', sr: 'Васпитно-дисциплинска мјера' },
};

const MAX_REASON_LENGTH = 1000;
const MAX_BATCH_SIZE = 200;

type EntryBase = {
    id: string;
    studentId: string;
    yearId: string;
    reason: string;
    date: IsoDate;
    term: Term;
    issuedBy: string;
    issuerName: string;
};

export type BehaviourEntry = EntryBase & { kind: 'behaviourGrade'; value: BehaviourGrade };
/** A commendation or a measure; `value` is its name. */
export type ConductNote = EntryBase & { kind: 'commendation' | 'measure'; value: string };
export type ConductEntry = BehaviourEntry | ConductNote;

const termSchema = z.literal(TERMS);
const editableFields = {
    value: nameSchema,
    reason: createTextSchema(MAX_REASON_LENGTH).optional(),
    date: dateSchema.optional(),
};

export const conductEntrySchema = z
    .object({
        studentId: idSchema,
        kind: z.enum(CONDUCT_KINDS),
        /** Only a behaviour grade can name a term other than its date's. */
        term: termSchema.optional(),
        ...editableFields,
    })
    .refine(({ kind, reason }) => kind === 'behaviourGrade' || Boolean(reason), {
        error: 'conduct_reason_required',
        path: ['reason'],
    });
export type ConductEntryInput = z.infer<typeof conductEntrySchema>;

export const conductEntryPatchSchema = z.object(editableFields).partial();

/** One behaviour grade for several students. Those who already have one for `term` keep theirs. */
export const behaviourBatchSchema = z.object({
    studentIds: z.array(idSchema).min(1, 'required').max(MAX_BATCH_SIZE),
    term: termSchema,
    value: z.enum(BEHAVIOUR_GRADES, 'invalid_behaviour_grade'),
});
export type BehaviourBatchInput = z.infer<typeof behaviourBatchSchema>;

export const conductFilterSchema = z
    .object({ studentId: idSchema, classId: idSchema, yearId: idSchema })
    .partial();
export type ConductFilter = z.infer<typeof conductFilterSchema>;

/** A behaviour grade in `language`; the name of a commendation or measure as it was typed. */
export function formatConductValue(
    { kind, value }: { kind: ConductKind; value: string },
    language: Language,
): string {
    return kind === 'behaviourGrade' && isBehaviourGrade(value)
        ? localizeText(BEHAVIOUR_GRADE_LABELS[value], language)
        : value;
}

/** `entries` are one student's, of one year. */
export function findBehaviourEntry(
    entries: ConductEntry[],
    term: Term,
): BehaviourEntry | undefined {
    return entries
        .filter((entry) => entry.kind === 'behaviourGrade')
        .find((entry) => entry.term === term);
}

export function findLatestBehaviourEntry(entries: ConductEntry[]): BehaviourEntry | undefined {
    return findBehaviourEntry(entries, 2) ?? findBehaviourEntry(entries, 1);
}

export function listConductNotes(entries: ConductEntry[]): ConductNote[] {
    return entries.filter((entry) => entry.kind !== 'behaviourGrade');
}

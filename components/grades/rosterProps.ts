import { typedGradeSchema, type RosterStudent, type SchoolYear, type Term } from '@zvono/contract';

/** The unsaved grades by student id, as text, because a keyboard can type an invalid one. */
export type GradeDraft = Record<string, string>;

export type RosterProps = {
    students: RosterStudent[];
    year: SchoolYear;
    /** The term in which students without a grade are pointed out. */
    term: Term;
    draft: GradeDraft;
    /** Undefined for a reader who cannot enter grades. An empty `text` removes the draft grade. */
    onDraftChange?: (studentId: string, text: string) => void;
    onOpenStudent: (studentId: string) => void;
};

export type RosterRowProps = Omit<RosterProps, 'students' | 'draft'> & {
    student: RosterStudent;
    text: string;
};

/** Null for text that is not a grade. */
export function parseDraftGrade(text: string): number | null {
    return text ? (typedGradeSchema.safeParse(text).data ?? null) : null;
}

import type { ImportChange, ImportField, IsoDate, Language } from '@zvono/contract';
import type { Transaction } from '../../../db/transaction';
import type { Issue, SourceRow } from '../reader/sourceRow';

export type ImportContext = {
    transaction: Transaction;
    schoolId: string;
    yearId: string;
    today: IsoDate;
    language: Language;
};

/** What saving would do with one valid row. */
export type RowOutcome = {
    source: SourceRow;
    title: string;
    details: (string | null | undefined)[];
    /** Null for a new record. */
    changes: ImportChange[] | null;
    warnings?: Issue[];
};

export type ImportPlan = {
    /** A row that could not be parsed has errors and no outcome. */
    outcomes: RowOutcome[];
    newClassNames?: string[];
    warnings?: Issue[];
    /** Must be called only when no row has errors. */
    save: () => Promise<unknown>;
};

/** Compares `rows` with the stored records without writing, and appends to each row's `errors`. */
export type ImportPlanner = (context: ImportContext, rows: SourceRow[]) => Promise<ImportPlan>;

export function listChanges(
    values: Partial<Record<ImportField, [before: string | null, after: string | null]>>,
): ImportChange[] {
    return Object.entries(values)
        .map(([field, [before, after]]) => ({
            field: field as ImportField,
            before: before ?? '',
            after: after ?? '',
        }))
        .filter(({ before, after }) => before !== after);
}

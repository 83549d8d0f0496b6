import type { ImportField } from './fields';

export const IMPORT_ROW_STATUSES = ['new', 'changed', 'unchanged', 'invalid'] as const;
export type ImportRowStatus = (typeof IMPORT_ROW_STATUSES)[number];

export type ImportColumn = {
    /** As in a spreadsheet: "A", "B", ... */
    letter: string;
    title: string;
    /** The first value under the title. */
    sample: string;
    /** Null for a column that is not imported. */
    field: ImportField | null;
};

/** `column` is the letter of the column that holds `field`. */
export type ImportIssue = { code: string; message: string; field?: ImportField; column?: string };
export type ImportChange = { field: ImportField; before: string; after: string };

export type ImportRow = {
    /** As in a spreadsheet: 1-based, counting titles and empty rows. */
    rowNumber: number;
    status: ImportRowStatus;
    title: string;
    details: string[];
    changes: ImportChange[];
    errors: ImportIssue[];
    /** Unlike errors, these do not prevent saving. */
    warnings: ImportIssue[];
};

export type ImportPreview = {
    committed: boolean;
    sheetNames: string[];
    sheetIndex: number;
    columns: ImportColumn[];
    /** Faults of the whole file, such as a missing column. With any of them `rows` is empty. */
    errors: ImportIssue[];
    warnings: ImportIssue[];
    counts: Record<ImportRowStatus, number>;
    /** The classes that saving creates. */
    newClassNames: string[];
    rows: ImportRow[];
};

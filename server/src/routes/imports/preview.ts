import {
    IMPORT_FIELD_LABELS,
    localizeText,
    Refusal,
    type ImportIssue,
    type ImportPreview,
    type ImportRow,
    type ImportRowStatus,
    type Language,
} from '@zvono/contract';
import type { ImportPlan, RowOutcome } from './planners/plan';
import type { Issue, SourceRow } from './reader/sourceRow';
import type { ImportTable } from './reader/table';

function getRowStatus(source: SourceRow, outcome: RowOutcome | undefined): ImportRowStatus {
    if (!outcome || source.errors.length > 0) return 'invalid';
    if (!outcome.changes) return 'new';
    return outcome.changes.length > 0 ? 'changed' : 'unchanged';
}

/** `plan` is undefined when the table itself has errors. */
export function buildPreview(
    table: ImportTable,
    plan: ImportPlan | undefined,
    language: Language,
): ImportPreview {
    const outcomeBySource = new Map(plan?.outcomes.map((outcome) => [outcome.source, outcome]));

    function formatIssue({ code, field, params }: Issue): ImportIssue {
        const label = field ? localizeText(IMPORT_FIELD_LABELS[field], language) : '';
        const { message } = new Refusal(code, { params: { label, ...params } }).toBody(language);
        return {
            code,
            message,
            field,
            column: table.columns.find((column) => column.field === field)?.letter,
        };
    }

    function formatRow(source: SourceRow): ImportRow {
        const outcome = outcomeBySource.get(source);
        return {
            rowNumber: source.rowNumber,
            status: getRowStatus(source, outcome),
            title: outcome?.title ?? Object.values(source.cells).filter(Boolean).join(' · '),
            details: outcome?.details.flatMap((detail) => detail || []) ?? [],
            changes: source.errors.length > 0 ? [] : (outcome?.changes ?? []),
            errors: source.errors.map(formatIssue),
            warnings: outcome?.warnings?.map(formatIssue) ?? [],
        };
    }

    const rows = plan ? table.rows.map(formatRow) : [];
    const counts = { new: 0, changed: 0, unchanged: 0, invalid: 0 };
    for (const { status } of rows) counts[status] += 1;
    return {
        committed: false,
        sheetNames: table.sheetNames,
        sheetIndex: table.sheetIndex,
        columns: table.columns,
        errors: table.errors.map(formatIssue),
        warnings: plan?.warnings?.map(formatIssue) ?? [],
        counts,
        newClassNames: plan?.newClassNames ?? [],
        rows,
    };
}

/** The code and message that say why `preview` cannot be saved; undefined when it can. */
export function findBlockingIssue(
    { errors, rows, counts }: ImportPreview,
    language: Language,
): Pick<ImportIssue, 'code' | 'message'> | undefined {
    const invalidRow = rows.find(({ status }) => status === 'invalid');
    if (!invalidRow) return errors.at(0);
    const params = {
        rowCount: counts.invalid,
        rowNumber: invalidRow.rowNumber,
        reason: invalidRow.errors[0].message,
    };
    return new Refusal('import_rows_invalid', { params }).toBody(language);
}

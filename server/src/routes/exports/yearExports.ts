import {
    EXPORT_KINDS,
    exportQuerySchema,
    localizeText,
    MAX_EXPORT_ROWS,
    parseInput,
    Refusal,
    type ExportQuery,
    type Language,
} from '@zvono/contract';
import type { Router } from 'express';
import pg from 'pg';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/transaction';
import {
    createSpreadsheet,
    type SpreadsheetValue,
    type Worksheet,
} from '../../documents/spreadsheet';
import { createConcurrencyLimit } from '../../http/concurrencyLimit';
import { getRequestLanguage } from '../../http/request';
import { sendDownload } from '../../http/response';
import { requireSchoolAdmin } from '../school/permissions';
import { SHEETS_BY_EXPORT, type ColumnDefinition, type SheetDefinition } from './sheetDefinitions';

/** The database applies the labels, so that this process never loops over a year's cells. */
function buildCellSql({ sql, labels }: ColumnDefinition, language: Language): string {
    if (!labels) return sql;
    const branches = Object.entries(labels).map(
        ([value, label]) =>
            `when ${pg.escapeLiteral(value)} then ${pg.escapeLiteral(localizeText(label, language))}`,
    );
    return `case ${sql} ${branches.join(' ')} end`;
}

async function readWorksheet(
    transaction: Transaction,
    { name, from, orderBy, columns }: SheetDefinition,
    { yearId, classId }: ExportQuery,
    language: Language,
): Promise<Worksheet> {
    const cells = columns.map((column) => buildCellSql(column, language)).join(', ');
    const rows = await transaction.queryRows<{ cells: SpreadsheetValue[] }>(
        `select json_build_array(${cells}) as cells
         from ${from}
         join students s on s.id = r.student_id
         join classes c on c.id = r.class_id
         join school_years y on y.id = $1
         where r.class_id = any(array(
            select id from classes where year_id = $1 and id = coalesce($2, id)
         ))
         order by c.name, s.sort_key, s.id, ${orderBy} limit ${MAX_EXPORT_ROWS + 1}`,
        [yearId, classId],
    );
    if (rows.length > MAX_EXPORT_ROWS)
        throw new Refusal('export_too_large', { params: { max: MAX_EXPORT_ROWS } });
    return {
        name: localizeText(name, language),
        columns: columns.map(({ title, width, type }) => ({
            title: localizeText(title, language),
            width,
            type,
        })),
        rows: rows.map((row) => row.cells),
    };
}

export function registerYearExports(router: Router, { db }: ServerContext): void {
    const limitConcurrency = createConcurrencyLimit(db, { maxRunning: 2, maxQueued: 20 });
    for (const kind of EXPORT_KINDS) {
        router.get(
            `/exports/${kind}`,
            limitConcurrency(async (request, response) => {
                const query = parseInput(exportQuerySchema, request.query);
                const language = getRequestLanguage(request);
                const worksheets = await db.transact(request, async (transaction) => {
                    // Other callers would get only the rows they can see, in a file that looks complete.
                    await requireSchoolAdmin(transaction, 'school_years', query.yearId);
                    return Promise.all(
                        SHEETS_BY_EXPORT[kind].map((sheet) =>
                            readWorksheet(transaction, sheet, query, language),
                        ),
                    );
                });
                sendDownload(
                    response,
                    `${worksheets[0].name}.xlsx`,
                    await createSpreadsheet(worksheets),
                );
            }),
        );
    }
}

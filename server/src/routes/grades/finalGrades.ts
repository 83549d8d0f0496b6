import { finalGradeBatchSchema, parseInput, type FinalGradeBatch } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { deleteRow } from '../../db/rows';
import type { Transaction } from '../../db/transaction';

// The fixed row order keeps two concurrent saves from deadlocking.
const UPSERT_FINAL_GRADES = `
    insert into final_grades (subject_id, period, student_id, value)
    select $1, $2, student_id, value from unnest($3::uuid[], $4::smallint[]) entry (student_id, value)
    where value is not null order by student_id
    on conflict (student_id, subject_id, period) do update set value = excluded.value`;

async function saveFinalGrades(
    transaction: Transaction,
    { subjectId, period, entries }: FinalGradeBatch,
): Promise<void> {
    // Refuses a hidden subject with not_found.
    await transaction.queryRow('select id from subjects where id = $1', [subjectId]);
    await transaction.queryRows(UPSERT_FINAL_GRADES, [
        subjectId,
        period,
        entries.map(({ studentId }) => studentId),
        entries.map(({ value }) => value),
    ]);

    const clearedEntries = entries.filter(({ value }) => value === null);
    const clearedRows = await transaction.queryRows<{ id: string }>(
        'select id from final_grades where subject_id = $1 and period = $2 and student_id = any($3)',
        [subjectId, period, clearedEntries.map(({ studentId }) => studentId)],
    );
    for (const { id } of clearedRows) await deleteRow(transaction, 'final_grades', id);
}

export function registerFinalGradeRoutes(router: Router, { db }: ServerContext): void {
    router.put('/final-grades', async (request, response) => {
        const batch = parseInput(finalGradeBatchSchema, request.body);
        await db.transact(request, (transaction) => saveFinalGrades(transaction, batch));
        response.status(204).end();
    });
}

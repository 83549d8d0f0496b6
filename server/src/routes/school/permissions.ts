import { Refusal } from '@zvono/contract';
import type { Transaction } from '../../db/transaction';

/** Returns the school id of a row. Refuses when the row is hidden or the caller is not its admin. */
export async function requireSchoolAdmin(
    transaction: Transaction,
    table: 'classes' | 'school_years',
    id: string,
): Promise<string> {
    const { schoolId, isAdmin } = await transaction.queryRow<{
        schoolId: string;
        isAdmin: boolean;
    }>(
        `select school_id as "schoolId", school_id = any(get_admin_school_ids()) as "isAdmin"
         from ${table} where id = $1`,
        [id],
    );
    if (!isAdmin) throw new Refusal('forbidden');
    return schoolId;
}

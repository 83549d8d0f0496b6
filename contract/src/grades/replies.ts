import { convertColumnsToRows, type Columns } from '../core';
import type { GradeRecords } from './types';

type AnyGradeRecords = GradeRecords<{ id: string }>;

/** StudentGrades or a GradeBook as the server sends it, with the grades as columns. */
export type GradeReply<Records extends AnyGradeRecords> = Omit<Records, 'grades'> & {
    grades: Columns<Records['grades'][number]>;
};

export function decodeGradeReply<Records extends AnyGradeRecords>(
    reply: GradeReply<Records>,
): Records {
    return { ...reply, grades: convertColumnsToRows(reply.grades) } as Records;
}

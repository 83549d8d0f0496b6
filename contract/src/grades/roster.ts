import { formatSurnameFirst, groupBy } from '../core';
import type { GradeBook, GradeRecords, SubjectGrade } from './types';

/** One student of a grade book. `listName` is numbered, as in "5. Kovač Ana". */
export type RosterStudent = GradeRecords<SubjectGrade> & {
    id: string;
    fullName: string;
    listName: string;
};

export function listRosterStudents(book: GradeBook): RosterStudent[] {
    const gradesByStudentId = groupBy(book.grades, ({ studentId }) => studentId);
    const finalGradesByStudentId = groupBy(book.finalGrades, ({ studentId }) => studentId);
    const changesByStudentId = groupBy(book.changes, ({ studentId }) => studentId);
    return book.students.map((student, index) => ({
        id: student.id,
        fullName: student.fullName,
        listName: `${index + 1}. ${formatSurnameFirst(student)}`,
        grades: gradesByStudentId.get(student.id) ?? [],
        finalGrades: finalGradesByStudentId.get(student.id) ?? [],
        changes: changesByStudentId.get(student.id) ?? [],
    }));
}

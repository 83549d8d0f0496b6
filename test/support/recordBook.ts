import type { Backend } from './database';
import { addSubject } from './grades';
import type { TestSchool } from './school';

/** Grades for Ana in a new subject of II-3. Returns the subject's id. */
export async function createGradedSubject(
    backend: Backend,
    school: TestSchool,
    name: string,
    values: number[],
) {
    const { studentId, today } = school;
    const subjectId = await addSubject(backend, school, name);
    for (const value of values) {
        await backend.database.insertRow('grades', {
            subjectId,
            studentId,
            value,
            kind: 'oral',
            date: today,
        });
    }
    return subjectId;
}

import type { Lesson } from '@zvono/contract';
import { openScreen } from '@/src/navigation/navigate';

export function openRollCall({ subjectId, date, lessonNo, studentId }: Lesson): void {
    openScreen('RollCall', {
        subjectId,
        date,
        lessonNo: String(lessonNo),
        studentId: studentId ?? undefined,
    });
}

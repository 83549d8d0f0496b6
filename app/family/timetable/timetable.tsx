import type { ReactNode } from 'react';
import { useStudentActivities } from '@/hooks/use-activities';
import { useActiveStudent } from '@/hooks/use-session';
import { useStudentTests } from '@/hooks/use-tests';
import { useStudentTimetable } from '@/hooks/use-timetable';
import WeekPage from '../../common/timetable/week-page';
import StudentDay from './student-day';

export default function TimetableScreen(): ReactNode {
    const { classId } = useActiveStudent();
    const query = useStudentTimetable();
    // Lessons are shown without waiting for these two.
    const tests = useStudentTests().data ?? [];
    const activities = useStudentActivities().data ?? [];
    return (
        <WeekPage
            query={query}
            classId={classId}
            renderDay={(day) => <StudentDay {...day} tests={tests} activities={activities} />}
        />
    );
}

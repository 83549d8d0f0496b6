import { isFamilyMembership } from '@zvono/contract';
import { useDeferredValue, type ReactNode } from 'react';
import { useStudentAbsences } from '@/hooks/use-absences';
import { useStudentActivities } from '@/hooks/use-activities';
import { useCalendarEvents } from '@/hooks/use-calendar';
import { useStudentConduct } from '@/hooks/use-conduct';
import { useOfflineMessages } from '@/hooks/use-conversations';
import { useExcuses } from '@/hooks/use-excuses';
import { useStudentGrades } from '@/hooks/use-grades';
import { useLinks } from '@/hooks/use-links';
import { useNews } from '@/hooks/use-news';
import { useNotifications } from '@/hooks/use-notifications';
import { useReadingList } from '@/hooks/use-reading';
import { useRecordBook } from '@/hooks/use-record-book';
import { SessionContext, useActiveStudent } from '@/hooks/use-session';
import { useStudentTests } from '@/hooks/use-tests';
import { useStudentTimetable } from '@/hooks/use-timetable';
import { useSession } from '@/src/state/session';

function StudentQueries(): null {
    useStudentGrades();
    useStudentTimetable();
    useStudentAbsences();
    useExcuses({ studentId: useActiveStudent().studentId });
    useStudentTests();
    useOfflineMessages();
    useCalendarEvents();
    useStudentConduct();
    useStudentActivities();
    useReadingList();
    useRecordBook();
    useLinks();
    useNews();
    useNotifications();
    return null;
}

/** Keeps the data of every family screen stored and current, for each of the login's students. */
export default function FamilyPrefetch(): ReactNode {
    const account = useSession((session) => session.account);
    // False in the first render, so that Home is drawn and sends its own requests first.
    const isHomeDrawn = useDeferredValue(true, false);
    if (!account || !isHomeDrawn) return null;
    return account.memberships.filter(isFamilyMembership).map((membership) => (
        <SessionContext key={membership.id} value={{ account, membership }}>
            <StudentQueries />
        </SessionContext>
    ));
}

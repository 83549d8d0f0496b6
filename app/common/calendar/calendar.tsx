import { isFamilyMembership } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useStaffCalendar, useStudentCalendar } from '@/hooks/use-calendar';
import { useCurrentClasses } from '@/hooks/use-school';
import { useMembership } from '@/hooks/use-session';
import CalendarPage from './calendar-page';

function FamilyCalendar(): ReactNode {
    const query = useStudentCalendar();
    return <CalendarPage query={query} classes={[]} editableKind="reminder" />;
}

function StaffCalendar(): ReactNode {
    const { role } = useMembership();
    const query = useStaffCalendar();
    const classes = useCurrentClasses().data ?? [];
    return (
        <CalendarPage
            query={query}
            classes={classes}
            editableKind={role === 'admin' ? 'event' : undefined}
        />
    );
}

export default function CalendarScreen(): ReactNode {
    return isFamilyMembership(useMembership()) ? <FamilyCalendar /> : <StaffCalendar />;
}

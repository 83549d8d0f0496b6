import { addDays, getEventSpan, getWeekStart } from '@zvono/contract';
import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useCalendarEvents } from '@/hooks/use-calendar';
import { useToday } from '@/hooks/use-clock';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

function useCalendarSummary(): string {
    const { t, formatDate } = useI18n();
    const { timeZone } = useMembership();
    const today = useToday();
    const events = useCalendarEvents().data ?? [];
    const upcomingSpans = events
        .map((event) => getEventSpan(event, timeZone))
        .filter(({ endDate }) => endDate >= today);
    const nextMonday = addDays(getWeekStart(today), 7);
    const count = upcomingSpans.filter(({ startDate }) => startDate < nextMonday).length;
    if (count > 0) return t('calendar.weekCount', { count });
    if (upcomingSpans.length === 0) return t('calendar.tileHint');
    return t('calendar.nextEvent', { date: formatDate(upcomingSpans[0].startDate) });
}

export default function CalendarTile(): ReactNode {
    const { t } = useI18n();
    const summary = useCalendarSummary();
    return (
        <MenuTile
            icon="calendar-month-outline"
            title={t('calendar.title')}
            subtitle={summary}
            onPress={() => openScreen('Calendar')}
        />
    );
}

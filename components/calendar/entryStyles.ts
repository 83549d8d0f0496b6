import type { CalendarEntryKind } from '@zvono/contract';
import type { IconName, Tone } from '@/src/theme';

export const ENTRY_STYLES: Record<CalendarEntryKind, { icon: IconName; tone: Tone }> = {
    holiday: { icon: 'party-popper', tone: 'success' },
    makeUpDay: { icon: 'calendar-sync-outline', tone: 'neutral' },
    test: { icon: 'file-document-edit-outline', tone: 'danger' },
    event: { icon: 'calendar-star', tone: 'info' },
    reminder: { icon: 'pin-outline', tone: 'gold' },
};

import { ALL_DAY_REMINDER_TIME } from '@zvono/contract';
import type { ReactNode } from 'react';
import PermissionBanner from '@/app/inbox/notifications/permission-banner';
import Banner from '@/components/ui/Banner';
import { useI18n } from '@/src/i18n/context';
import { getAppServices } from '@/src/services/appServices';

type Props = { allDay: boolean };

/** Says when a reminder's notification comes. */
export default function ReminderHint({ allDay }: Props): ReactNode {
    const { t } = useI18n();
    const message = allDay
        ? t('calendar.notifiesInMorning', { time: ALL_DAY_REMINDER_TIME })
        : t('calendar.notifiesAtStart');
    return (
        <>
            <Banner tone="gold" icon="bell-ring-outline" message={message} />
            {getAppServices().reminderScheduler ? <PermissionBanner /> : null}
        </>
    );
}

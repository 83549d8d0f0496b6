import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useToday } from '@/hooks/use-clock';
import { useBellSchedules, useDayExceptions, useSchoolTimetable } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { joinDetails } from '@/src/utils/text';

export function TimetableEditorTile(): ReactNode {
    const { t } = useI18n();
    const count = useSchoolTimetable().data?.slots.length;
    return (
        <MenuTile
            icon="calendar-clock-outline"
            title={t('timetable.title')}
            subtitle={
                count
                    ? t('timetableSetup.editor.weeklyCount', { count })
                    : t('timetableSetup.editor.tileHint')
            }
            onPress={() => openScreen('TimetableEditor')}
        />
    );
}

export function BellSchedulesTile(): ReactNode {
    const { t } = useI18n();
    const schedules = useBellSchedules().data ?? [];
    return (
        <MenuTile
            icon="bell-ring-outline"
            title={t('timetableSetup.bells.title')}
            subtitle={
                schedules.map(({ name }) => name).join(', ') || t('timetableSetup.bells.tileHint')
            }
            onPress={() => openScreen('BellSchedules')}
        />
    );
}

export function TimetableChangesTile(): ReactNode {
    const { t, formatDate } = useI18n();
    const today = useToday();
    const nextException = useDayExceptions().data?.find(({ endDate }) => endDate >= today);
    return (
        <MenuTile
            icon="calendar-sync-outline"
            title={t('timetableSetup.changes.title')}
            subtitle={
                nextException
                    ? joinDetails(nextException.name, formatDate(nextException.startDate))
                    : t('timetableSetup.changes.tileHint')
            }
            onPress={() => openScreen('TimetableChanges')}
        />
    );
}

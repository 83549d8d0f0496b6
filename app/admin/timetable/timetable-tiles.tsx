import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MenuTile from '@/components/ui/MenuTile';
import { useToday } from '@/hooks/use-clock';
import { useBellSchedules, useDayExceptions, useSchoolTimetable } from '@/hooks/use-timetable';
import { useFormat } from '@/src/i18n/useFormat';
import { openScreen } from '@/src/navigation/navigate';
import { joinDetails } from '@/src/utils/text';

export function TimetableEditorTile(): ReactNode {
    const { t } = useTranslation();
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
    const { t } = useTranslation();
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
    const { t } = useTranslation();
    const { formatDate } = useFormat();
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

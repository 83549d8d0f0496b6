import { sumBy } from '@zvono/contract';
import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useSchoolActivities } from '@/hooks/use-activities';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function ManageActivitiesTile(): ReactNode {
    const { t } = useI18n();
    const { data } = useSchoolActivities();
    const activities = (data ?? []).filter(({ archived }) => !archived);
    const requestCount = sumBy(activities, (activity) => activity.requestCount ?? 0);

    function getSubtitle(): string {
        if (activities.length === 0) return t('activities.empty');
        if (requestCount > 0) return t('activities.requestCount', { count: requestCount });
        return t('activities.activityCount', { count: activities.length });
    }

    return (
        <MenuTile
            icon="drama-masks"
            title={t('activities.title')}
            subtitle={data && getSubtitle()}
            onPress={() => openScreen('ManageActivities')}
        />
    );
}

import { getActivityStatus } from '@zvono/contract';
import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useStudentActivities } from '@/hooks/use-activities';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function ActivitiesTile(): ReactNode {
    const { t } = useI18n();
    const activeNames = (useStudentActivities().data ?? [])
        .filter((activity) => getActivityStatus(activity) === 'active')
        .map(({ name }) => name);
    return (
        <MenuTile
            icon="drama-masks"
            title={t('activities.title')}
            subtitle={activeNames.join(', ') || t('activities.openCatalogue')}
            onPress={() => openScreen('Activities')}
        />
    );
}

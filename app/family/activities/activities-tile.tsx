import { getActivityStatus } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MenuTile from '@/components/ui/MenuTile';
import { useStudentActivities } from '@/hooks/use-activities';
import { openScreen } from '@/src/navigation/navigate';

export default function ActivitiesTile(): ReactNode {
    const { t } = useTranslation();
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

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import RoundButton from '@/components/ui/RoundButton';
import { useUnreadAlertCounts } from '@/hooks/use-notifications';
import { openScreen } from '@/src/navigation/navigate';

type Props = { variant?: 'hero' };

export default function NotificationsButton({ variant }: Props): ReactNode {
    const { t } = useTranslation();
    const { total } = useUnreadAlertCounts();
    return (
        <RoundButton
            icon="bell-outline"
            variant={variant}
            label={t('common.notifications')}
            badgeCount={total}
            onPress={() => openScreen('Notifications')}
        />
    );
}

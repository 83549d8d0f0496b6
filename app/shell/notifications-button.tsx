import type { ReactNode } from 'react';
import RoundButton from '@/components/ui/RoundButton';
import { useUnreadAlertCounts } from '@/hooks/use-notifications';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

type Props = { variant?: 'hero' };

export default function NotificationsButton({ variant }: Props): ReactNode {
    const { t } = useI18n();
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

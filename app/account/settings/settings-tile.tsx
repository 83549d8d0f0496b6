import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useAccount } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function SettingsTile(): ReactNode {
    const { t } = useI18n();
    const { emailConfirmed } = useAccount();
    return (
        <MenuTile
            icon="cog-outline"
            title={t('settings.title')}
            subtitle={t(emailConfirmed ? 'settings.tileSubtitle' : 'account.confirmEmail')}
            onPress={() => openScreen('Settings')}
        />
    );
}

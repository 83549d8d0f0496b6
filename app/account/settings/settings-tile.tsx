import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MenuTile from '@/components/ui/MenuTile';
import { useAccount } from '@/hooks/use-session';
import { openScreen } from '@/src/navigation/navigate';

export default function SettingsTile(): ReactNode {
    const { t } = useTranslation();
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

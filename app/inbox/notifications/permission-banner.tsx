import { openSettings } from 'expo-linking';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Platform } from 'react-native';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useI18n } from '@/src/i18n/context';
import { reportError } from '@/src/services/crashReports';
import { getPushPermission, requestPushPermission } from '@/src/services/push/permission';
import type { PushPermission } from '@/src/services/push/types';

export default function PermissionBanner(): ReactNode {
    const { t } = useI18n();
    const [permission, setPermission] = useState<PushPermission>();

    useEffect(() => {
        function readPermission(): void {
            getPushPermission().then(setPermission, reportError);
        }
        readPermission();
        // The user may return from the system settings with another answer.
        const subscription = AppState.addEventListener('change', readPermission);
        return () => subscription.remove();
    }, []);

    async function askForPermission(): Promise<void> {
        await requestPushPermission();
        setPermission(await getPushPermission());
    }

    if (permission === 'prompt') {
        return (
            <Banner
                tone="info"
                icon="bell-ring-outline"
                message={t('notifications.permissionPrompt')}
            >
                <Button compact label={t('notifications.allow')} onPress={askForPermission} />
            </Banner>
        );
    }
    if (permission !== 'denied') return null;
    return (
        <Banner icon="bell-off-outline" message={t('notifications.permissionDenied')}>
            {Platform.OS === 'web' ? (
                <AppText variant="caption" tone="warning">
                    {t('notifications.browserInstructions')}
                </AppText>
            ) : (
                <Button compact label={t('notifications.openSettings')} onPress={openSettings} />
            )}
        </Banner>
    );
}

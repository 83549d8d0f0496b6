import type { ReactNode } from 'react';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useAccount } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams, useSetScreenParams } from '@/src/navigation/navigate';
import Page from '../../shell/page';
import AlertSettings from './alert-settings';
import InboxList from './inbox-list';

export default function NotificationsScreen(): ReactNode {
    const { t } = useI18n();
    // The inbox covers every membership, so the header names the login.
    const { fullName } = useAccount();
    const tab = useScreenParams<'Notifications'>().tab === 'settings' ? 'settings' : 'inbox';
    const setParams = useSetScreenParams<'Notifications'>();
    const toolbar = (
        <SegmentedControl
            options={[
                { value: 'inbox', label: t('notifications.inbox') },
                { value: 'settings', label: t('notifications.settings') },
            ]}
            value={tab}
            onChange={(value) => setParams({ tab: value })}
        />
    );
    return (
        <Page
            title={t('common.notifications')}
            eyebrow={fullName}
            toolbar={toolbar}
            scroll={tab === 'settings'}
        >
            {tab === 'inbox' ? <InboxList /> : <AlertSettings />}
        </Page>
    );
}

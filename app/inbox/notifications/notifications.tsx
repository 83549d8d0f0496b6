import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import SegmentedControl from '@/components/ui/SegmentedControl';
import Page from '../../shell/page';
import AlertSettings from './alert-settings';
import InboxList from './inbox-list';

export default function NotificationsScreen(): ReactNode {
    const { t } = useTranslation();
    const [tab, setTab] = useState<'inbox' | 'settings'>('inbox');
    const toolbar = (
        <SegmentedControl
            options={[
                { value: 'inbox', label: t('notifications.inbox') },
                { value: 'settings', label: t('notifications.settings') },
            ]}
            value={tab}
            onChange={setTab}
        />
    );
    return (
        <Page title={t('common.notifications')} toolbar={toolbar} scroll={tab === 'settings'}>
            {tab === 'inbox' ? <InboxList /> : <AlertSettings />}
        </Page>
    );
}

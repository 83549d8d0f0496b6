import { isFamilyMembership } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { NAVIGATION_BY_AUDIENCE } from '@/src/navigation/audienceNavigation';
import Page from './page';
import ScreenMenu from './screen-menu';

export default function MoreScreen(): ReactNode {
    const { t } = useI18n();
    const membership = useMembership();
    return (
        <Page wide={!isFamilyMembership(membership)} title={t('tabs.more')}>
            <ScreenMenu screens={NAVIGATION_BY_AUDIENCE[membership.role].menu} />
        </Page>
    );
}

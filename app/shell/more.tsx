import { isFamilyMembership } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '@/hooks/use-session';
import { NAVIGATION_BY_AUDIENCE } from '@/src/navigation/audienceNavigation';
import Page from './page';
import ScreenMenu from './screen-menu';

export default function MoreScreen(): ReactNode {
    const { t } = useTranslation();
    const membership = useMembership();
    return (
        <Page wide={!isFamilyMembership(membership)} title={t('tabs.more')}>
            <ScreenMenu screens={NAVIGATION_BY_AUDIENCE[membership.role].menu} />
        </Page>
    );
}

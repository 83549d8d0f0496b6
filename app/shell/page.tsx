import { useNavigationState, useRoute } from '@react-navigation/native';
import { use, useState, type ReactNode } from 'react';
import ActionBar from '@/components/layout/ActionBar';
import ScreenHeader from '@/components/layout/ScreenHeader';
import ScreenLayout, { type ScreenBodyProps } from '@/components/layout/ScreenLayout';
import RoundButton from '@/components/ui/RoundButton';
import { SessionContext, useAccount, useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { NAVIGATION_BY_AUDIENCE } from '@/src/navigation/audienceNavigation';
import { goBack, openScreen } from '@/src/navigation/navigate';
import { formatMembershipLabel } from './membership-label';
import NotificationsButton from './notifications-button';
import SwitcherSheet from './switcher-sheet';
import { useDocumentTitle } from './use-document-title';

export type PageProps = ScreenBodyProps & {
    title: string;
    /** The label above the title. By default the active student, or the school. */
    eyebrow?: string;
    /** Replaces the round button on the right. */
    action?: ReactNode;
};

function SwitcherButton(): ReactNode {
    const { t } = useI18n();
    const { memberships } = useAccount();
    const [isOpen, setIsOpen] = useState(false);
    if (memberships.length < 2) return null;
    return (
        <>
            <RoundButton
                icon="account-switch-outline"
                label={t('common.switcher')}
                onPress={() => setIsOpen(true)}
            />
            {isOpen ? <SwitcherSheet onClose={() => setIsOpen(false)} /> : null}
        </>
    );
}

function HomeButton(): ReactNode {
    const { t } = useI18n();
    const [homeTab] = NAVIGATION_BY_AUDIENCE[useMembership().role].tabs;
    return (
        <RoundButton
            icon="home-variant-outline"
            label={t('common.goHome')}
            onPress={() => openScreen(homeTab.screen)}
        />
    );
}

/** The frame of a task screen: the gold header with its round buttons, and the body. */
export default function Page({ title, eyebrow, action, ...body }: PageProps): ReactNode {
    const { t } = useI18n();
    const { membership } = use(SessionContext);
    const route = useRoute();
    const isTabRoot = useNavigationState((state) => state.routes[0].key === route.key);
    useDocumentTitle(title);

    const defaultAction = isTabRoot ? <NotificationsButton /> : <HomeButton />;
    const header = (
        <ScreenHeader
            title={title}
            eyebrow={eyebrow ?? (membership && formatMembershipLabel(membership))}
            wide={body.wide}
            left={
                isTabRoot ? (
                    <SwitcherButton />
                ) : (
                    <RoundButton icon="chevron-left" label={t('common.back')} onPress={goBack} />
                )
            }
            right={action ?? (membership && defaultAction)}
        />
    );
    const footer = body.wide && body.footer ? <ActionBar>{body.footer}</ActionBar> : body.footer;
    return <ScreenLayout {...body} header={header} footer={footer} />;
}

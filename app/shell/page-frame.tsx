import { useNavigationState, useRoute } from '@react-navigation/native';
import { use, useState, type ReactNode } from 'react';
import ScreenContainer from '@/components/layout/ScreenContainer';
import ScreenHeader from '@/components/layout/ScreenHeader';
import ScreenToolbar from '@/components/layout/ScreenToolbar';
import RoundButton from '@/components/ui/RoundButton';
import { SessionContext, useAccount, useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { NAVIGATION_BY_AUDIENCE } from '@/src/navigation/audienceNavigation';
import { goBack, openScreen } from '@/src/navigation/navigate';
import { formatMembershipLabel } from './membership-label';
import NotificationsButton from './notifications-button';
import SwitcherSheet from './switcher-sheet';
import { useDocumentTitle } from './use-document-title';

export type PageFrameProps = {
    title: string;
    /** The label above the title. By default the active student, or the school. */
    eyebrow?: string;
    /** Replaces the round button on the right. */
    action?: ReactNode;
    toolbar?: ReactNode;
    wide?: boolean;
    children: ReactNode;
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

/** A Page without its ScreenBody, for a screen that replaces its body and keeps its header. */
export default function PageFrame({
    title,
    eyebrow,
    action,
    toolbar,
    wide,
    children,
}: PageFrameProps): ReactNode {
    const { t } = useI18n();
    const { membership } = use(SessionContext);
    const route = useRoute();
    const isTabRoot = useNavigationState((state) => state.routes[0].key === route.key);
    useDocumentTitle(title);

    const defaultAction = isTabRoot ? <NotificationsButton /> : <HomeButton />;
    return (
        <ScreenContainer>
            <ScreenHeader
                title={title}
                eyebrow={eyebrow ?? (membership && formatMembershipLabel(membership))}
                wide={wide}
                left={
                    isTabRoot ? (
                        <SwitcherButton />
                    ) : (
                        <RoundButton
                            icon="chevron-left"
                            label={t('common.back')}
                            onPress={goBack}
                        />
                    )
                }
                right={action ?? (membership && defaultAction)}
            />
            {toolbar ? <ScreenToolbar wide={wide}>{toolbar}</ScreenToolbar> : null}
            {children}
        </ScreenContainer>
    );
}

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import Row from '@/components/layout/Row';
import SideRail from '@/components/layout/SideRail';
import TabBar from '@/components/layout/TabBar';
import TabButton from '@/components/layout/TabButton';
import AppText from '@/components/ui/AppText';
import RoundButton from '@/components/ui/RoundButton';
import { useUnreadMessageCount } from '@/hooks/use-conversations';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { getTabRouteName, type TabDefinition } from '@/src/navigation/audienceNavigation';
import { openScreen } from '@/src/navigation/navigate';
import type { ScreenName } from '@/src/navigation/types';
import { invalidateQueries } from '@/src/state/queryClient';
import { useIsWide } from '@/src/theme';
import { SCREENS } from '../routes';
import { listTabs } from './screen-registry';

function MessagesTabButton(props: ComponentProps<typeof TabButton>): ReactNode {
    return <TabButton {...props} badgeCount={useUnreadMessageCount()} />;
}

type TabProps = {
    tab: TabDefinition;
    selected: boolean;
    navigation: BottomTabBarProps['navigation'];
};

function Tab({ tab: { screen, label, icon }, selected, navigation }: TabProps): ReactNode {
    const { t } = useI18n();
    const Button = screen === 'Messages' ? MessagesTabButton : TabButton;
    return (
        <Button
            label={t(label)}
            icon={icon}
            selected={selected}
            onPress={() =>
                selected ? openScreen(screen) : navigation.navigate(getTabRouteName(screen))
            }
        />
    );
}

/** The tab bar on a phone and the side rail on a wide screen. */
export default function MainNavigation({ state, navigation }: BottomTabBarProps): ReactNode {
    const { t } = useI18n();
    const { role, schoolName } = useMembership();
    const isWide = useIsWide();

    const buttons = listTabs(role).map((tab, index) => (
        <Tab key={tab.screen} tab={tab} selected={index === state.index} navigation={navigation} />
    ));

    if (isWide) {
        const footer = (
            <Row spread>
                <AppText variant="caption" color="heroMuted">
                    {schoolName}
                </AppText>
                <RoundButton
                    variant="hero"
                    icon="refresh"
                    label={t('common.refresh')}
                    onPress={invalidateQueries}
                />
            </Row>
        );
        return <SideRail footer={footer}>{buttons}</SideRail>;
    }
    const focusedScreen = getFocusedRouteNameFromRoute(state.routes[state.index]) as
        ScreenName | undefined;
    return focusedScreen && SCREENS[focusedScreen].hidesTabBar ? null : <TabBar>{buttons}</TabBar>;
}

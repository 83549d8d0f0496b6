import {
    CommonActions,
    createNavigationContainerRef,
    useNavigation,
    useRoute,
    type NavigationProp,
    type ParamListBase,
} from '@react-navigation/native';
import { getTabRouteName } from './audienceNavigation';
import type { ScreenName } from './types';

type ParamsArgument<Name extends ScreenName> = undefined extends ScreenParams[Name]
    ? [params?: ScreenParams[Name]]
    : [params: ScreenParams[Name]];

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Switches to the screen's tab if it has one, and otherwise pushes it on the current tab. */
export function openScreen<Name extends ScreenName>(
    screen: Name,
    ...[params]: ParamsArgument<Name>
): void {
    const tabRouteName = getTabRouteName(screen);
    const isTab = navigationRef.getRootState()?.routeNames.includes(tabRouteName);
    navigationRef.dispatch(
        isTab
            ? CommonActions.navigate(tabRouteName, { screen, params, pop: true })
            : CommonActions.navigate(screen, params),
    );
}

let renderedMembershipId: string | undefined;
let pendingNavigation: { membershipId: string; navigate: () => void } | undefined;

/** The navigator calls this once it is ready, and after each change of membership. */
export function flushPendingNavigation(membershipId: string | undefined): void {
    renderedMembershipId = membershipId;
    const pending = pendingNavigation;
    if (!pending || pending.membershipId !== membershipId || !navigationRef.isReady()) return;
    pendingNavigation = undefined;
    pending.navigate();
}

/** Calls `navigate` as soon as the navigator shows the screens of `membershipId`. */
export function navigateWhenReady(membershipId: string, navigate: () => void): void {
    pendingNavigation = { membershipId, navigate };
    flushPendingNavigation(renderedMembershipId);
}

export function goBack(): void {
    if (navigationRef.canGoBack()) navigationRef.goBack();
}

/** Parameters can come from a web address, so they are always strings. */
export function useScreenParams<Name extends ScreenName>(): NonNullable<ScreenParams[Name]> {
    return (useRoute().params ?? {}) as NonNullable<ScreenParams[Name]>;
}

/** Changes the current screen's parameters, and with them its web address. */
export function useSetScreenParams<Name extends ScreenName>(): (
    params: Partial<NonNullable<ScreenParams[Name]>>,
) => void {
    return useNavigation<NavigationProp<ParamListBase>>().setParams;
}

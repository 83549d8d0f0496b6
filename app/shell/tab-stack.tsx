import {
    getFocusedRouteNameFromRoute,
    useNavigationState,
    useRoute,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import type { Audience, ScreenName } from '@/src/navigation/types';
import ScreenHost from './screen-host';
import { listStackScreens } from './screen-registry';
import { useRouteSessionValue } from './session-value';

const Stack = createNativeStackNavigator();

type Props = { audience: Audience; rootScreen: ScreenName };

/**
 * Pushed screens hold ids of one membership's records, so a switch closes them by changing this key.
 * Without any, the key stays the same, because a new one renders every navigator again.
 */
function usePushedScreensKey(rootScreen: ScreenName): string {
    const membershipId = useRouteSessionValue().membership?.id;
    const tabKey = useRoute().key;
    const hasPushedScreens = useNavigationState(({ routes }) =>
        routes.some(
            (tab) =>
                tab.key === tabKey &&
                (getFocusedRouteNameFromRoute(tab) ?? rootScreen) !== rootScreen,
        ),
    );
    const [previousMembershipId, setPreviousMembershipId] = useState(membershipId);
    const [resetCount, setResetCount] = useState(0);
    if (membershipId !== previousMembershipId) {
        setPreviousMembershipId(membershipId);
        if (hasPushedScreens) setResetCount(resetCount + 1);
    }
    return String(resetCount);
}

export default function TabStack({ audience, rootScreen }: Props): ReactNode {
    const pushedScreensKey = usePushedScreensKey(rootScreen);
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name={rootScreen} component={ScreenHost} />
            <Stack.Group navigationKey={pushedScreensKey}>
                {listStackScreens(audience).map((screen) => (
                    <Stack.Screen key={screen} name={screen} component={ScreenHost} />
                ))}
            </Stack.Group>
        </Stack.Navigator>
    );
}

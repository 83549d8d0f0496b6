/** Lets the Expo CLI run without a network connection or a terminal. */
export const EXPO_ENVIRONMENT = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
};

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-secure-store', () => {
    const items = new Map();
    return {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
        getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
        setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
        deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
    };
});

// FlashList renders rows only after it has measured a native view.
jest.mock('@shopify/flash-list', () => ({
    FlashList: jest.requireActual('react-native').FlatList,
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));

// jest-expo lacks its Android modules. Tests of alerts and reminders bring a fuller mock.
jest.mock('expo-notifications', () => ({ getPermissionsAsync: async () => ({ granted: true }) }));

// The real module loads all of Reanimated, which is slow to compile.
jest.mock('react-native-gesture-handler', () => ({
    GestureHandlerRootView: jest.requireActual('react-native').View,
}));

// The app updates from timers and promises, as on a device, so updates are not wrapped in act().
beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

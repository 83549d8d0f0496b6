import AsyncStorage from '@react-native-async-storage/async-storage';
import { resolveLanguage, type Language } from '@zvono/contract';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { applyLanguage } from '@/src/i18n';
import { connectSocket } from '@/src/services/socket';

export type Appearance = 'system' | 'light' | 'dark';
type Preferences = { language: Language; appearance: Appearance };

/** Settings of the device, which outlive a sign-out. */
export const usePreferences = create<Preferences>()(
    persist(
        (): Preferences => ({
            language: resolveLanguage(getLocales()[0]?.languageTag),
            appearance: 'system',
        }),
        {
            name: 'zvono.preferences',
            storage: createJSONStorage(() => AsyncStorage),
            skipHydration: true,
        },
    ),
);

export function setLanguage(language: Language): void {
    applyLanguage(language);
    usePreferences.setState({ language });
    // The server words refusals in the language of the auth frame.
    connectSocket();
}

export function setAppearance(appearance: Appearance): void {
    usePreferences.setState({ appearance });
}

export async function restorePreferences(): Promise<void> {
    await usePreferences.persist.rehydrate();
    applyLanguage(usePreferences.getState().language);
}

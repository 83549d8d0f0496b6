import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to a step within a screen, which the navigator does not know of. */
export function useAndroidBack(onBack: () => void): void {
    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== 'android') return;
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                onBack();
                return true;
            });
            return () => subscription.remove();
        }, [onBack]),
    );
}

import { useEffect, useState, type ComponentType } from 'react';
import type { ScreenName } from '@/src/navigation/types';
import { SCREENS } from '../routes';

type ScreenModule = {
    default: ComponentType;
    /** Work without a view that starts with the screen and continues across a switch of membership. */
    Effects?: ComponentType;
};

// React.lazy is not used: it shows its fallback for 300 ms even when the module is already loaded.
const loadedModules = new Map<ScreenName, ScreenModule>();

async function loadScreen(screen: ScreenName): Promise<ScreenModule> {
    const module = await SCREENS[screen].load();
    loadedModules.set(screen, module);
    return module;
}

/** Loads the code of `screens` ahead of use, so that they open at once and without a network. */
export async function preloadScreens(screens: ScreenName[]): Promise<void> {
    await Promise.allSettled(screens.map(loadScreen));
}

/** Undefined while the screen's code loads. A failed load is thrown to the nearest error boundary. */
export function useScreenModule(screen: ScreenName): ScreenModule | undefined {
    const [module, setModule] = useState(() => loadedModules.get(screen));
    const [error, setError] = useState<Error>();
    useEffect(() => {
        if (!module) loadScreen(screen).then(setModule, setError);
    }, [module, screen]);
    if (error) throw error;
    return module;
}

import { startTransition, useEffect, useState } from 'react';
import type { Audience } from '@/src/navigation/types';
import { preloadScreens } from './screen-loader';
import { listScreens, listTabs } from './screen-registry';

/**
 * Loads the code of the first screen and then of all others. Returns how many tabs to mount before
 * they are opened. That count grows by one per transition, so that no render holds up input for long.
 */
export function useScreenPreload(audience: Audience): number {
    const [progress, setProgress] = useState<{ audience: Audience; tabCount: number }>();
    const tabCount = progress?.audience === audience ? progress.tabCount : 0;

    useEffect(() => {
        void preloadScreens([listTabs(audience)[0].screen])
            .then(() => preloadScreens(listScreens(audience)))
            .then(() => startTransition(() => setProgress({ audience, tabCount: 1 })));
    }, [audience]);

    useEffect(() => {
        if (tabCount === 0 || tabCount === listTabs(audience).length) return;
        startTransition(() => setProgress({ audience, tabCount: tabCount + 1 }));
    }, [audience, tabCount]);

    return tabCount;
}

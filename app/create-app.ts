import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import * as z from 'zod';
import { setAppServices, type AppServices } from '@/src/services/appServices';
import AppRoot from './shell/app-root';

export function createApp(services: AppServices): ComponentType {
    setAppServices(services);
    // The content security policy forbids the eval that zod's compiler uses.
    z.config({ jitless: true });
    void preventAutoHideAsync();
    return AppRoot;
}

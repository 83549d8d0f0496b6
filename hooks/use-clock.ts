import { getSchoolClock, type IsoDate, type SchoolClock } from '@zvono/contract';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useMembership } from './use-session';

const TICK_INTERVAL_MS = 10_000;

function subscribeToClock(onTick: () => void): () => void {
    const timer = setInterval(onTick, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', onTick);
    return () => {
        clearInterval(timer);
        subscription.remove();
    };
}

function useClockField(field: keyof SchoolClock): string {
    const { timeZone } = useMembership();
    return useSyncExternalStore(
        subscribeToClock,
        () => getSchoolClock(timeZone, Date.now())[field],
    );
}

/** Today at the active school. */
export function useToday(): IsoDate {
    return useClockField('date');
}

/** The date and time at the active school. Re-renders every minute. */
export function useSchoolClock(): SchoolClock {
    return { date: useClockField('date'), time: useClockField('time') };
}

import { getSchoolClock, type IsoDate, type SchoolClock } from '@zvono/contract';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useMembership } from './use-session';

const TICK_INTERVAL_MS = 10_000;
const MINUTE_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
    const timer = setInterval(onTick, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', onTick);
    return () => {
        clearInterval(timer);
        subscription.remove();
    };
}

let lastReading: { key: string; clock: SchoolClock } | undefined;

/** Cached for the minute, since every render of every row reads it and Intl formatting is slow. */
function readClock(timeZone: string): SchoolClock {
    const now = Date.now();
    const key = `${timeZone} ${Math.floor(now / MINUTE_MS)}`;
    if (lastReading?.key !== key) lastReading = { key, clock: getSchoolClock(timeZone, now) };
    return lastReading.clock;
}

function useClockField(field: keyof SchoolClock): string {
    const { timeZone } = useMembership();
    return useSyncExternalStore(subscribeToClock, () => readClock(timeZone)[field]);
}

/** Today at the active school. */
export function useToday(): IsoDate {
    return useClockField('date');
}

/** The date and time at the active school. Re-renders every minute. */
export function useSchoolClock(): SchoolClock {
    return { date: useClockField('date'), time: useClockField('time') };
}

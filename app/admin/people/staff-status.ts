import type { Staff } from '@zvono/contract';

export const STAFF_STATUS_TONES = {
    joined: 'success',
    noLogin: 'warning',
    retired: 'neutral',
} as const;

export function getStaffStatus({ retired, profileId }: Staff): keyof typeof STAFF_STATUS_TONES {
    if (retired) return 'retired';
    return profileId ? 'joined' : 'noLogin';
}

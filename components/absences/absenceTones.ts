import type { AbsenceStatus } from '@zvono/contract';
import type { Tone } from '@/src/theme';

export const ABSENCE_TONES: Record<AbsenceStatus, Tone> = {
    excused: 'success',
    unexcused: 'danger',
    pending: 'warning',
};

import type { LocalizedText } from '../core';
import type { AbsenceStatus } from './types';

export const ABSENCE_STATUS_LABELS: Record<AbsenceStatus, LocalizedText> = {
    excused: { en: 'Excused', sr: 'Оправдан' },
    unexcused: { en: 'Unexcused', sr: 'Неоправдан' },
    pending: { en: 'Pending', sr: 'Нерегулисан' },
};

/** The plural forms, which label a count. */
export const ABSENCE_TOTAL_LABELS: Record<AbsenceStatus, LocalizedText> = {
    excused: { en: 'Excused', sr: 'Оправдани' },
    unexcused: { en: 'Unexcused', sr: 'Неоправдани' },
    pending: { en: 'Pending', sr: 'Нерегулисани' },
};

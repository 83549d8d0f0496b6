import type { LocalizedText } from '../core';
import type { FinalPeriod, GradeKind } from './types';

export const GRADE_KIND_LABELS: Record<GradeKind, LocalizedText> = {
    oral: { en: 'Oral', sr: 'Усмени' },
    written: { en: 'Written', sr: 'Писмени' },
    test: { en: 'Test', sr: 'Контролни' },
    other: { en: 'Other', sr: 'Остало' },
};

export const FINAL_PERIOD_LABELS: Record<FinalPeriod, LocalizedText> = {
    term1: { en: 'Term 1', sr: 'Прво полугодиште' },
    year: { en: 'End of year', sr: 'Крај године' },
};

/** The names of the grades 1 to 5, which also name the overall success. */
export const GRADE_LABELS: Record<number, LocalizedText> = {
    1: { en: 'Insufficient', sr: 'Недовољан' },
    2: { en: 'Sufficient', sr: 'Довољан' },
    3: { en: 'Good', sr: 'Добар' },
    4: { en: 'Very good', sr: 'Врло добар' },
    5: { en: 'Excellent', sr: 'Одличан' },
};

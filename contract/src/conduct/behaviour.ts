import type { LocalizedText } from '../core';

/** The official names, best first. They are the stored values. */
export const BEHAVIOUR_GRADES = [
    'primjerno',
    'vrlo dobro',
    'dobro',
    'zadovoljava',
    'loše',
] as const;
export type BehaviourGrade = (typeof BEHAVIOUR_GRADES)[number];

export const BEHAVIOUR_GRADE_LABELS: Record<BehaviourGrade, LocalizedText> = {
    primjerno: { en: 'Exemplary', sr: 'Примјерно' },
    'vrlo dobro': { en: 'Very good', sr: 'Врло добро' },
    dobro: { en: 'Good', sr: 'Добро' },
    zadovoljava: { en: 'Satisfactory', sr: 'Задовољава' },
    loše: { en: 'Poor', sr: 'Лоше' },
};

export function isBehaviourGrade(value: string): value is BehaviourGrade {
    return BEHAVIOUR_GRADES.some((grade) => grade === value);
}

/** 5 for the best grade, down to 1. */
export function getBehaviourLevel(grade: BehaviourGrade): number {
    return BEHAVIOUR_GRADES.length - BEHAVIOUR_GRADES.indexOf(grade);
}

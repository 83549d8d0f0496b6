import type { RefusalTable } from '../core';

export const conductRefusals = {
    behaviour_grade_exists: {
        constraint: 'conduct_entries_behaviour_key',
        en: 'This student already has a behaviour grade for this term. Correct that one instead.',
        sr: 'Ученик већ има оцјену из владања за ово полугодиште. Исправите постојећу.',
    },
    invalid_behaviour_grade: {
        constraint: 'conduct_entries_value_check',
        field: 'value',
        en: 'Choose one of the five behaviour grades.',
        sr: 'Изаберите једну од пет оцјена из владања.',
    },
    conduct_reason_required: {
        constraint: 'conduct_entries_reason_check',
        field: 'reason',
        en: 'Give the reason. The family will read it.',
        sr: 'Упишите образложење. Породица ће га видјети.',
    },
} satisfies RefusalTable;

import {
    formatSurnameFirst,
    formatWeekday,
    localizeText,
    type Language,
    type LocalizedText,
    type Student,
} from '@zvono/contract';
import type { Option } from '../ui/option';

export function listNameOptions(rows: readonly { id: string; name: string }[]): Option<string>[] {
    return rows.map(({ id, name }) => ({ value: id, label: name }));
}

export function listStudentOptions(students: readonly Student[]): Option<string>[] {
    return students.map((student) => ({ value: student.id, label: formatSurnameFirst(student) }));
}

export function listWeekdayOptions(
    weekdays: readonly number[],
    language: Language,
): Option<number>[] {
    return weekdays.map((value) => ({ value, label: formatWeekday(value, language) }));
}

/** One option for each key of `labels`, in their order. */
export function listLabelOptions<Value extends string>(
    labels: Record<Value, LocalizedText>,
    language: Language,
): Option<Value>[] {
    return (Object.keys(labels) as Value[]).map((value) => ({
        value,
        label: localizeText(labels[value], language),
    }));
}

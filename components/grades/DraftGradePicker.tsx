import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import GradePicker from './GradePicker';
import { parseDraftGrade } from './rosterProps';

type Props = {
    studentName: string;
    text: string;
    onChange: (text: string) => void;
    skipsKeyboardFocus?: boolean;
};

/** A second tap on the picked grade removes it. */
export default function DraftGradePicker({
    studentName,
    text,
    onChange,
    skipsKeyboardFocus,
}: Props): ReactNode {
    const { t } = useI18n();
    const value = parseDraftGrade(text);
    return (
        <GradePicker
            label={t('classBook.entry.newGradeFor', { name: studentName })}
            value={value}
            onSelect={(selected) => onChange(selected === value ? '' : String(selected))}
            skipsKeyboardFocus={skipsKeyboardFocus}
        />
    );
}

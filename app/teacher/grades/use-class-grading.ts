import { createGradeDateSchema, parseInput, typedGradeSchema } from '@zvono/contract';
import { useState } from 'react';
import type { GradeDraft } from '@/components/grades/rosterProps';
import { useToday } from '@/hooks/use-clock';
import { useCreateGradeBatch, type SubjectBook } from '@/hooks/use-grades';
import { useI18n } from '@/src/i18n/context';
import { convertToApiError } from '@/src/services/apiError';
import { showSuccess } from '@/src/utils/toast';
import type { Assessment } from './assessment-chips';
import { removeSavedEntries } from './remove-saved-entries';

type ClassGrading = {
    assessment: Assessment;
    draft: GradeDraft;
    draftCount: number;
    hasChanges: boolean;
    errorMessage: string | null;
    updateAssessment: (changes: Partial<Assessment>) => void;
    updateDraft: (studentId: string, text: string) => void;
    saveDraft: () => Promise<void>;
};

/** The unsaved state of one pass through a class. A refused save keeps all of it. */
export function useClassGrading({ subject, year, students }: SubjectBook): ClassGrading {
    const { t } = useI18n();
    const today = useToday();
    const createGradeBatch = useCreateGradeBatch();
    const [chosen, setChosen] = useState<Partial<Assessment>>({});
    const [savedNote, setSavedNote] = useState('');
    const [draft, setDraft] = useState<GradeDraft>({});
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    // Until a date is chosen it follows the clock, since a screen can stay open overnight.
    const assessment: Assessment = { kind: 'oral', date: today, note: '', ...chosen };
    const gradedStudents = students.filter(({ id }) => draft[id]);

    function updateDraft(studentId: string, text: string): void {
        setErrorMessage(null);
        setDraft((current) => ({ ...current, [studentId]: text }));
    }

    async function sendDraft(): Promise<void> {
        parseInput(createGradeDateSchema(year, today), assessment.date);
        const entries = gradedStudents.map(({ id }) => ({
            studentId: id,
            value: parseInput(typedGradeSchema, draft[id]),
        }));
        await createGradeBatch({ ...assessment, subjectId: subject.id, entries });
        setDraft((current) => removeSavedEntries(current, draft));
        setSavedNote(assessment.note);
        showSuccess(t('classBook.entry.saved', { count: entries.length }));
    }

    return {
        assessment,
        draft,
        draftCount: gradedStudents.length,
        hasChanges: gradedStudents.length > 0 || !['', savedNote].includes(assessment.note),
        errorMessage,
        updateAssessment(changes) {
            setErrorMessage(null);
            setChosen((current) => ({ ...current, ...changes }));
        },
        updateDraft,
        saveDraft() {
            setErrorMessage(null);
            return sendDraft().catch((error: unknown) =>
                setErrorMessage(convertToApiError(error).message),
            );
        },
    };
}

import {
    getFinalPeriod,
    suggestFinalGrade,
    summarizePeriod,
    type FinalPeriod,
    type RosterStudent,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import SaveButton from '@/components/forms/SaveButton';
import FinalGradeRow from '@/components/grades/FinalGradeRow';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import StaleBanner from '@/components/layout/StaleBanner';
import NoStudentsState from '@/components/school/NoStudentsState';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ListCard from '@/components/ui/ListCard';
import ProgressMeter from '@/components/ui/ProgressMeter';
import { useSaveFinalGrades, useSubjectBook, type SubjectBook } from '@/hooks/use-grades';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams } from '@/src/navigation/navigate';
import { joinDetails } from '@/src/utils/text';
import { showSuccess } from '@/src/utils/toast';
import Page from '../../shell/page';
import UnsavedChangesGuard from '../../shell/unsaved-changes-guard';
import ReadOnlyBanner from './read-only-banner';
import { removeSavedEntries } from './remove-saved-entries';
import { useFinalPeriod } from './use-final-period';

/** Unsaved final grades by student id. Null removes a saved one. */
type FinalDraft = Record<string, number | null>;

function FinalGradesForm({
    book,
    staleBanner,
}: {
    book: SubjectBook;
    staleBanner: ReactNode;
}): ReactNode {
    const { t } = useI18n();
    const { subject, year, students, canGrade } = book;
    const saveFinalGrades = useSaveFinalGrades();
    const { period, periodControl } = useFinalPeriod(year);
    const [drafts, setDrafts] = useState<Record<FinalPeriod, FinalDraft>>({ term1: {}, year: {} });

    const finalPeriod = getFinalPeriod(period);
    const draft = drafts[finalPeriod];
    const rows = students.map((student) => {
        const summary = summarizePeriod(student, year, period);
        return {
            student,
            summary,
            value: student.id in draft ? draft[student.id] : summary.finalValue,
        };
    });
    const entries = students
        .filter(({ id }) => id in draft)
        .map(({ id }) => ({ studentId: id, value: draft[id] }));
    const suggestions = rows.flatMap(({ student, summary: { average }, value }) =>
        value === null && average !== null ? { student, value: suggestFinalGrade(average) } : [],
    );
    const savedCount = rows.filter(({ summary }) => summary.finalValue !== null).length;
    const progressLabel = t('classBook.finals.progress', { done: savedCount, total: rows.length });

    function updateDraft(update: (current: FinalDraft) => FinalDraft): void {
        setDrafts((current) => ({ ...current, [finalPeriod]: update(current[finalPeriod]) }));
    }

    function setValue(student: RosterStudent, value: number | null): void {
        const saved = student.finalGrades.filter((grade) => grade.period === finalPeriod).at(-1);
        // A final grade from the student's earlier class can be replaced here, but not removed.
        const isUnchanged =
            value === null ? saved?.subjectId !== subject.id : saved?.value === value;
        updateDraft((current) => {
            const next = { ...current, [student.id]: value };
            if (isUnchanged) delete next[student.id];
            return next;
        });
    }

    function applySuggestions(): void {
        for (const { student, value } of suggestions) setValue(student, value);
    }

    async function saveDraft(): Promise<void> {
        await saveFinalGrades({ subjectId: subject.id, period: finalPeriod, entries });
        updateDraft((current) => removeSavedEntries(current, draft));
        showSuccess(t('common.saved'));
    }

    const saveButton = (
        <SaveButton
            label={
                entries.length > 0
                    ? t('classBook.finals.save', { count: entries.length })
                    : t('classBook.finals.saveEmpty')
            }
            disabled={entries.length === 0}
            onPress={saveDraft}
        />
    );
    return (
        <Page
            wide
            title={t('classBook.finals.title')}
            eyebrow={joinDetails(subject.className, subject.name)}
            toolbar={periodControl}
            footer={canGrade ? saveButton : null}
        >
            {staleBanner}
            {canGrade ? null : <ReadOnlyBanner year={year} />}
            {rows.length === 0 ? (
                <NoStudentsState />
            ) : (
                <>
                    <Card>
                        <Row spread wrap>
                            <AppText variant="strong">{progressLabel}</AppText>
                            {canGrade ? (
                                <Button
                                    compact
                                    variant="secondary"
                                    icon="auto-fix"
                                    label={t('classBook.finals.applySuggestions')}
                                    disabled={suggestions.length === 0}
                                    onPress={applySuggestions}
                                />
                            ) : null}
                        </Row>
                        <ProgressMeter label={progressLabel} value={savedCount} max={rows.length} />
                    </Card>
                    <ListCard initialRowCount={canGrade ? 4 : 7}>
                        {rows.map(({ student, value }) => (
                            <FinalGradeRow
                                key={student.id}
                                student={student}
                                year={year}
                                period={period}
                                value={value}
                                onChange={canGrade ? setValue : undefined}
                            />
                        ))}
                    </ListCard>
                </>
            )}
            <UnsavedChangesGuard
                hasChanges={Object.keys({ ...drafts.term1, ...drafts.year }).length > 0}
            />
        </Page>
    );
}

export default function FinalGradesScreen(): ReactNode {
    const { t } = useI18n();
    const query = useSubjectBook(useScreenParams<'FinalGrades'>().subjectId);
    return query.data ? (
        <FinalGradesForm book={query.data} staleBanner={<StaleBanner query={query} />} />
    ) : (
        <Page wide title={t('classBook.finals.title')}>
            <QueryView query={query}>{() => null}</QueryView>
        </Page>
    );
}

import { getTerm } from '@zvono/contract';
import { useEffect, useState, type ReactNode } from 'react';
import SaveButton from '@/components/forms/SaveButton';
import RosterList from '@/components/grades/RosterList';
import RosterSummary from '@/components/grades/RosterSummary';
import RosterTable from '@/components/grades/RosterTable';
import ScreenBody from '@/components/layout/ScreenBody';
import NoStudentsState from '@/components/school/NoStudentsState';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import { useToday } from '@/hooks/use-clock';
import type { SubjectBook } from '@/hooks/use-grades';
import { useI18n } from '@/src/i18n/context';
import { useIsWide } from '@/src/theme';
import type { ClassBookPanelProps } from '../class-book/panel-props';
import AssessmentChips from './assessment-chips';
import ReadOnlyBanner from './read-only-banner';
import StudentGradesSheet from './student-grades-sheet';
import { useClassGrading } from './use-class-grading';

type Props = ClassBookPanelProps & { book: SubjectBook; staleBanner: ReactNode };

export default function GradesPanel({ book, staleBanner, onDirtyChange }: Props): ReactNode {
    const { t } = useI18n();
    const isWide = useIsWide();
    const today = useToday();
    const grading = useClassGrading(book);
    const [openStudentId, setOpenStudentId] = useState<string | null>(null);
    const { draftCount, hasChanges, errorMessage } = grading;
    useEffect(() => onDirtyChange(hasChanges), [hasChanges, onDirtyChange]);

    const { year, students, canGrade } = book;
    if (students.length === 0) {
        return (
            <ScreenBody wide>
                {staleBanner}
                <NoStudentsState />
            </ScreenBody>
        );
    }

    const Roster = isWide ? RosterTable : RosterList;
    const roster = { students, year, term: getTerm(year, today) };
    const openStudent = students.find(({ id }) => id === openStudentId);
    const footer = (
        <>
            {errorMessage ? (
                <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />
            ) : null}
            <SaveButton
                label={
                    draftCount > 0
                        ? t('classBook.entry.save', { count: draftCount })
                        : t('classBook.entry.saveEmpty')
                }
                disabled={draftCount === 0}
                onPress={grading.saveDraft}
            />
        </>
    );
    return (
        <ScreenBody wide footer={canGrade ? footer : null}>
            {staleBanner}
            {canGrade ? (
                <AssessmentChips
                    year={year}
                    value={grading.assessment}
                    onChange={grading.updateAssessment}
                />
            ) : (
                <ReadOnlyBanner year={year} />
            )}
            <RosterSummary {...roster} />
            <Roster
                {...roster}
                draft={grading.draft}
                onDraftChange={canGrade ? grading.updateDraft : undefined}
                onOpenStudent={setOpenStudentId}
            />
            {canGrade ? (
                <AppText variant="caption" color="muted" align="center">
                    {t(isWide ? 'classBook.entry.keyboardHint' : 'classBook.entry.tapHint')}
                </AppText>
            ) : null}
            {openStudent ? (
                <StudentGradesSheet
                    book={book}
                    student={openStudent}
                    onClose={() => setOpenStudentId(null)}
                />
            ) : null}
        </ScreenBody>
    );
}

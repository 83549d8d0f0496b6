import {
    isGradeInPeriod,
    listGradeValues,
    summarizePeriod,
    type GradeChange,
    type MergedSubject,
    type Period,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import FinalGradeList from '@/components/grades/FinalGradeList';
import GradeHistory from '@/components/grades/GradeHistory';
import GradeRow from '@/components/grades/GradeRow';
import GradeStatusPills from '@/components/grades/GradeStatusPills';
import GradeTargetCard from '@/components/grades/GradeTargetCard';
import SubjectAverageCard from '@/components/grades/SubjectAverageCard';
import QueryView from '@/components/layout/QueryView';
import Sheet from '@/components/layout/Sheet';
import PeriodControl from '@/components/school/PeriodControl';
import EmptyState from '@/components/ui/EmptyState';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import { useStudentGrades, type YearGrades } from '@/hooks/use-grades';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen, useScreenParams } from '@/src/navigation/navigate';
import Page from '../../shell/page';
import SubjectTeacherCard from './subject-teacher-card';
import { useGradePeriod } from './use-grade-period';
import { useNewGradeIds } from './use-new-grade-ids';
import { useYearEyebrow } from './use-year-eyebrow';

type DetailsProps = { subject: MergedSubject; grades: YearGrades; period: Period };

function SubjectDetails({
    subject,
    grades: { year, staffNames },
    period,
}: DetailsProps): ReactNode {
    const { t } = useI18n();
    const { timeZone } = useMembership();
    const [openChanges, setOpenChanges] = useState<GradeChange[] | null>(null);
    const summary = summarizePeriod(subject, year, period);
    const newGradeIds = useNewGradeIds(subject, summary.grades);
    const periodChanges = subject.changes.filter(({ before }) =>
        isGradeInPeriod(before, year, period),
    );

    const gradeRows = [...summary.grades].reverse().map((grade) => {
        const changes = subject.changes.filter(({ gradeId }) => gradeId === grade.id);
        const isCorrected = changes.length > 0;
        return (
            <GradeRow
                key={grade.id}
                grade={grade}
                teacherName={staffNames[grade.createdBy]}
                trailing={
                    <GradeStatusPills
                        isNew={newGradeIds.includes(grade.id)}
                        isCorrected={isCorrected}
                    />
                }
                onPress={isCorrected ? () => setOpenChanges(changes) : undefined}
            />
        );
    });
    return (
        <>
            <FinalGradeList
                finalGrades={subject.finalGrades.filter((finalGrade) =>
                    isGradeInPeriod(finalGrade, year, period),
                )}
            />
            {summary.grades.length > 0 ? (
                <>
                    <SubjectAverageCard summary={summary} />
                    {year.isOpen && subject.isTaken && !summary.finalValue ? (
                        <GradeTargetCard
                            subjectName={subject.name}
                            values={listGradeValues(summary.grades)}
                        />
                    ) : null}
                    <ListCard initialRowCount={4}>{gradeRows}</ListCard>
                </>
            ) : (
                <EmptyState
                    icon="chart-line"
                    title={t('grades.empty')}
                    message={t('grades.emptyHint')}
                />
            )}
            {year.isOpen && subject.isTaken && subject.teacherId ? (
                <SubjectTeacherCard
                    staffId={subject.teacherId}
                    teacherName={staffNames[subject.teacherId]}
                    subjectName={subject.name}
                />
            ) : null}
            {periodChanges.length > 0 ? (
                <ListCard>
                    <ListRow
                        leading={<IconWell icon="history" />}
                        title={t('grades.history.all')}
                        subtitle={t('grades.history.count', { count: periodChanges.length })}
                        onPress={() => setOpenChanges(periodChanges)}
                    />
                </ListCard>
            ) : null}
            {openChanges ? (
                <Sheet
                    eyebrow={subject.name}
                    title={t('grades.history.title')}
                    onClose={() => setOpenChanges(null)}
                >
                    <GradeHistory
                        changes={openChanges}
                        staffNames={staffNames}
                        timeZone={timeZone}
                    />
                </Sheet>
            ) : null}
        </>
    );
}

export default function SubjectGradesScreen(): ReactNode {
    const { t } = useI18n();
    const { subjectId, yearId } = useScreenParams<'SubjectGrades'>();
    const query = useStudentGrades(yearId);
    const [period, setPeriod] = useGradePeriod(query.data?.year);
    const eyebrow = useYearEyebrow(query.data?.year);
    const subject = query.data?.subjects.find(({ subjectIds }) => subjectIds.includes(subjectId));
    return (
        <Page
            title={subject?.name ?? t('grades.title')}
            eyebrow={eyebrow}
            toolbar={<PeriodControl value={period} onChange={setPeriod} />}
        >
            <QueryView query={query}>
                {(grades) =>
                    subject ? (
                        <SubjectDetails subject={subject} grades={grades} period={period} />
                    ) : (
                        <EmptyState
                            icon="book-off-outline"
                            title={t('grades.subjectMissing')}
                            action={{
                                label: t('grades.allSubjects'),
                                onPress: () => openScreen('Grades'),
                            }}
                        />
                    )
                }
            </QueryView>
        </Page>
    );
}

import {
    calculateCompletedSuccess,
    formatAverage,
    GRADE_LABELS,
    localizeText,
    summarizePeriod,
    type Period,
    type SchoolYear,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import GradeWell from '@/components/grades/GradeWell';
import OverallAverageCard from '@/components/grades/OverallAverageCard';
import SubjectRow from '@/components/grades/SubjectRow';
import QueryView from '@/components/layout/QueryView';
import PeriodControl from '@/components/school/PeriodControl';
import AppText from '@/components/ui/AppText';
import EmptyState from '@/components/ui/EmptyState';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import { useStudentGrades, type YearGrades } from '@/hooks/use-grades';
import { useI18n } from '@/src/i18n/context';
import { openScreen, useScreenParams } from '@/src/navigation/navigate';
import { useProgressiveList } from '@/src/utils/useProgressiveList';
import Page from '../../shell/page';
import { useGradePeriod } from './use-grade-period';
import { useYearEyebrow } from './use-year-eyebrow';

function SubjectList({
    grades: { subjects, year },
    period,
}: {
    grades: YearGrades;
    period: Period;
}): ReactNode {
    const { t, language } = useI18n();
    const shownSubjects = useProgressiveList(subjects, 4);
    if (subjects.length === 0) {
        return (
            <EmptyState
                icon="chart-line"
                title={t('grades.empty')}
                message={t('grades.emptyHint')}
            />
        );
    }
    const summaries = subjects.map((subject) => summarizePeriod(subject, year, period));
    // Term 2 has no success of its own: the year's is shown under Year.
    const success = period === 2 ? null : calculateCompletedSuccess(summaries);
    return (
        <>
            <OverallAverageCard subjects={summaries} />
            {success ? (
                <ListCard>
                    <ListRow
                        leading={<GradeWell value={success.grade} />}
                        title={localizeText(GRADE_LABELS[success.grade], language)}
                        subtitle={t('grades.overallSuccess')}
                        trailing={
                            <AppText variant="heading">
                                {formatAverage(success.average, language)}
                            </AppText>
                        }
                    />
                </ListCard>
            ) : null}
            <ListCard>
                {shownSubjects.map(({ id, name, newGradeIds }, index) => (
                    <SubjectRow
                        key={id}
                        name={name}
                        summary={summaries[index]}
                        hasNewGrades={summaries[index].grades.some((grade) =>
                            newGradeIds.includes(grade.id),
                        )}
                        onPress={() =>
                            openScreen('SubjectGrades', {
                                subjectId: id,
                                yearId: year.id,
                                period: `${period}`,
                            })
                        }
                    />
                ))}
            </ListCard>
        </>
    );
}

function EarlierYears({ years, year }: { years: SchoolYear[]; year: SchoolYear }): ReactNode {
    const { t } = useI18n();
    const earlierYears = years.filter(({ startDate }) => startDate < year.startDate);
    if (earlierYears.length === 0) return null;
    return (
        <Section title={t('grades.otherYears')}>
            <ListCard>
                {earlierYears.map(({ id, label }) => (
                    <ListRow
                        key={id}
                        leading={<IconWell icon="archive-outline" />}
                        title={label}
                        onPress={() => openScreen('YearGrades', { yearId: id, period: 'year' })}
                    />
                ))}
            </ListCard>
        </Section>
    );
}

/** Serves the Grades tab and, with a `yearId`, the YearGrades screen. */
export default function GradesScreen(): ReactNode {
    const { t } = useI18n();
    const { yearId } = useScreenParams<'YearGrades'>();
    const query = useStudentGrades(yearId);
    const [period, setPeriod] = useGradePeriod(query.data?.year);
    const eyebrow = useYearEyebrow(query.data?.year);
    return (
        <Page
            title={t('grades.title')}
            eyebrow={eyebrow}
            toolbar={<PeriodControl value={period} onChange={setPeriod} />}
        >
            <QueryView query={query}>
                {(grades) => (
                    <>
                        <SubjectList grades={grades} period={period} />
                        <EarlierYears years={grades.years} year={grades.year} />
                    </>
                )}
            </QueryView>
        </Page>
    );
}

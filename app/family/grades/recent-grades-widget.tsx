import { GRADE_KIND_LABELS, listRecentGrades, localizeText } from '@zvono/contract';
import type { ReactNode } from 'react';
import GradeStatusPills from '@/components/grades/GradeStatusPills';
import GradeWell from '@/components/grades/GradeWell';
import QueryView from '@/components/layout/QueryView';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import { useToday } from '@/hooks/use-clock';
import { useStudentGrades } from '@/hooks/use-grades';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { mapQuery } from '@/src/utils/queryState';
import { joinDetails } from '@/src/utils/text';

const RECENT_GRADE_COUNT = 5;

export default function RecentGradesWidget(): ReactNode {
    const { t, language, formatDay } = useI18n();
    const today = useToday();
    const query = mapQuery(useStudentGrades(), ({ subjects }) =>
        listRecentGrades(subjects, RECENT_GRADE_COUNT),
    );
    const empty = (
        <ListCard>
            <ListRow
                leading={<IconWell icon="chart-line" />}
                title={t('grades.empty')}
                subtitle={t('grades.emptyHint')}
            />
        </ListCard>
    );
    return (
        <Section
            title={t('home.recentGrades')}
            action={{ label: t('common.seeAll'), onPress: () => openScreen('Grades') }}
        >
            <QueryView hideStaleBanner query={query} empty={empty}>
                {(recentGrades) => (
                    <ListCard>
                        {recentGrades.map(({ grade, subject }) => (
                            <ListRow
                                key={grade.id}
                                leading={<GradeWell value={grade.value} />}
                                title={subject.name}
                                subtitle={joinDetails(
                                    localizeText(GRADE_KIND_LABELS[grade.kind], language),
                                    formatDay(grade.date, today),
                                )}
                                trailing={
                                    <GradeStatusPills
                                        isNew={subject.newGradeIds.includes(grade.id)}
                                        isCorrected={subject.changes.some(
                                            ({ gradeId }) => gradeId === grade.id,
                                        )}
                                    />
                                }
                                onPress={() =>
                                    openScreen('SubjectGrades', { subjectId: subject.id })
                                }
                            />
                        ))}
                    </ListCard>
                )}
            </QueryView>
        </Section>
    );
}

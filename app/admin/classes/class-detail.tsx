import { findCurrentYear, type ClassSummary } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import Column from '@/components/layout/Column';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Chip from '@/components/ui/Chip';
import EmptyState from '@/components/ui/EmptyState';
import HeroCard from '@/components/ui/HeroCard';
import HeroFacts from '@/components/ui/HeroFacts';
import RoundButton from '@/components/ui/RoundButton';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useClassSummaries, useStudents, useSubjects, useYears } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { openScreen, useScreenParams } from '@/src/navigation/navigate';
import { combineQueries } from '@/src/utils/queryState';
import { joinDetails } from '@/src/utils/text';
import Page from '../../shell/page';
import ClassForm from './class-form';
import {
    ClassStudentActions,
    ClassStudentsPanel,
    ClassSubjectActions,
    ClassSubjectsPanel,
} from './class-panels';

const TABS = ['subjects', 'students'] as const;

function ClassCard({ summary }: { summary: ClassSummary }): ReactNode {
    const { t } = useI18n();
    const facts = [
        { label: t('setup.students.title'), value: String(summary.studentCount) },
        { label: t('setup.classes.lessons'), value: String(summary.lessonCount) },
        { label: t('setup.overview.familiesJoined'), value: String(summary.joinedFamilyCount) },
    ];
    return (
        <HeroCard>
            <Column>
                <AppText variant="label" color="gold">
                    {t('common.classTeacher')}
                </AppText>
                <AppText variant="title" color="heroText">
                    {summary.classTeacherName ?? t('setup.noClassTeacher')}
                </AppText>
            </Column>
            <HeroFacts facts={facts} />
        </HeroCard>
    );
}

function ClassLinks({ classId }: { classId: string }): ReactNode {
    const { t } = useI18n();
    return (
        <Row wrap>
            <Chip
                icon="calendar-clock-outline"
                label={t('tabs.timetable')}
                onPress={() => openScreen('TimetableEditor', { classId })}
            />
            <Chip
                icon="ticket-confirmation-outline"
                label={t('invites.title')}
                onPress={() => openScreen('ClassInvites', { classId })}
            />
        </Row>
    );
}

export default function ClassDetailScreen(): ReactNode {
    const { t } = useI18n();
    const { classId } = useScreenParams<'ClassDetail'>();
    const [tab, setTab] = useState<(typeof TABS)[number]>('subjects');
    const [isFormOpen, setIsFormOpen] = useState(false);
    const query = combineQueries({
        years: useYears(),
        classes: useClassSummaries(),
        subjects: useSubjects({ classId }),
        students: useStudents({ classId }),
    });
    const summary = query.data?.classes.find(({ id }) => id === classId);
    const year = query.data?.years.find(({ id }) => id === summary?.yearId);
    const isCurrentYear = year === findCurrentYear(query.data?.years ?? []);
    const isEditable = year?.isOpen ?? false;
    const tabOptions = TABS.map((value) => ({ value, label: t(`setup.${value}.title`) }));
    const Panel = tab === 'subjects' ? ClassSubjectsPanel : ClassStudentsPanel;
    const Actions = tab === 'subjects' ? ClassSubjectActions : ClassStudentActions;

    return (
        <Page
            wide
            eyebrow={joinDetails(t('common.class'), year?.label)}
            title={summary?.name ?? t('common.class')}
            footer={
                query.data && summary && isEditable ? (
                    <Actions schoolClass={summary} students={query.data.students} />
                ) : null
            }
            action={
                isEditable ? (
                    <RoundButton
                        icon="pencil-outline"
                        label={t('setup.classes.edit')}
                        onPress={() => setIsFormOpen(true)}
                    />
                ) : null
            }
        >
            <QueryView query={query}>
                {({ subjects, students }) =>
                    summary ? (
                        <>
                            <ClassCard summary={summary} />
                            {isCurrentYear ? <ClassLinks classId={classId} /> : null}
                            {isEditable ? null : (
                                <Banner
                                    tone="neutral"
                                    icon="lock-outline"
                                    message={t('setup.years.closedHint')}
                                />
                            )}
                            <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />
                            <Panel
                                schoolClass={summary}
                                subjects={subjects}
                                students={students}
                                isEditable={isEditable}
                            />
                        </>
                    ) : (
                        <EmptyState icon="human-male-board" title={t('setup.classes.missing')} />
                    )
                }
            </QueryView>
            {summary && isFormOpen ? (
                <ClassForm
                    yearId={summary.yearId}
                    schoolClass={summary}
                    onClose={() => setIsFormOpen(false)}
                />
            ) : null}
        </Page>
    );
}

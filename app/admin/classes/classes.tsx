import { findCurrentYear, type ClassSummary } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import ButtonRow from '@/components/layout/ButtonRow';
import QueryView from '@/components/layout/QueryView';
import RecordCard from '@/components/layout/RecordCard';
import type { RecordView } from '@/components/layout/RecordRow';
import Row from '@/components/layout/Row';
import YearChip from '@/components/school/YearChip';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import IconWell from '@/components/ui/IconWell';
import Pill from '@/components/ui/Pill';
import { useClassSummaries, useYears } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { combineQueries } from '@/src/utils/queryState';
import { joinDetails } from '@/src/utils/text';
import Page from '../../shell/page';
import ImportButton from '../imports/import-button';
import NoYearState from '../years/no-year-state';
import ClassForm from './class-form';

function useClassView(): RecordView<ClassSummary> {
    const { t } = useI18n();

    function renderUnassignedPill({ unassignedSubjectNames: { length } }: ClassSummary): ReactNode {
        return length > 0 ? (
            <Pill tone="danger" label={`${t('common.noTeacher')}: ${length}`} />
        ) : null;
    }

    return {
        columns: [
            { title: t('common.class'), flex: 0.7, renderCell: (summary) => summary.name },
            {
                title: t('common.classTeacher'),
                flex: 1.6,
                renderCell: (summary) =>
                    summary.classTeacherName ?? (
                        <Pill tone="warning" label={t('setup.noClassTeacher')} />
                    ),
            },
            {
                title: t('setup.students.title'),
                flex: 0.8,
                renderCell: (summary) => summary.studentCount,
            },
            {
                title: t('setup.subjects.title'),
                flex: 1.2,
                renderCell: (summary) => (
                    <>
                        <AppText>{summary.subjectCount}</AppText>
                        {renderUnassignedPill(summary)}
                    </>
                ),
            },
            { title: t('setup.classes.lessons'), renderCell: (summary) => summary.lessonCount },
            {
                title: t('setup.overview.familiesJoined'),
                renderCell: (summary) =>
                    t('setup.overview.share', {
                        value: summary.joinedFamilyCount,
                        total: summary.studentCount,
                    }),
            },
        ],
        describeItem: (summary) => ({
            title: joinDetails(summary.name, summary.classTeacherName),
            subtitle: joinDetails(
                t('common.studentCount', { count: summary.studentCount }),
                t('setup.subjects.count', { count: summary.subjectCount }),
            ),
            leading: <IconWell icon="human-male-board" />,
            trailing: renderUnassignedPill(summary),
        }),
        onPress: ({ id }) => openScreen('ClassDetail', { classId: id }),
    };
}

export default function ClassesScreen(): ReactNode {
    const { t } = useI18n();
    const view = useClassView();
    const query = combineQueries({ years: useYears(), classes: useClassSummaries() });
    const [selectedYearId, setSelectedYearId] = useState<string>();
    const [isFormOpen, setIsFormOpen] = useState(false);
    const years = query.data?.years ?? [];
    const year = years.find(({ id }) => id === selectedYearId) ?? findCurrentYear(years);
    const classes = query.data?.classes.filter(({ yearId }) => yearId === year?.id) ?? [];

    const footer = year?.isOpen ? (
        <ButtonRow
            secondary={
                <ImportButton
                    kind={classes.length > 0 ? 'subjects' : 'students'}
                    yearId={year.id}
                />
            }
            primary={
                <Button
                    icon="plus"
                    label={t('setup.classes.add')}
                    onPress={() => setIsFormOpen(true)}
                />
            }
        />
    ) : null;
    const header = year ? (
        <>
            {years.length > 1 ? (
                <Row>
                    <YearChip years={years} yearId={year.id} onChange={setSelectedYearId} />
                </Row>
            ) : null}
            {year.isOpen ? null : (
                <Banner tone="neutral" icon="lock-outline" message={t('setup.years.closedHint')} />
            )}
        </>
    ) : null;

    return (
        <Page wide title={t('setup.classes.title')} footer={footer}>
            <QueryView query={query}>
                {() =>
                    year ? (
                        <RecordCard
                            view={view}
                            items={classes}
                            initialRowCount={9}
                            header={header}
                            empty={
                                <EmptyState
                                    icon="human-male-board"
                                    title={t('common.noClasses')}
                                    message={t('setup.classes.emptyHint')}
                                />
                            }
                        />
                    ) : (
                        <NoYearState />
                    )
                }
            </QueryView>
            {year && isFormOpen ? (
                <ClassForm yearId={year.id} onClose={() => setIsFormOpen(false)} />
            ) : null}
        </Page>
    );
}

import { buildClassOverview, getFinalPeriod, type ClassGrades } from '@zvono/contract';
import type { ReactNode } from 'react';
import OverviewMatrix from '@/components/grades/OverviewMatrix';
import Column from '@/components/layout/Column';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import NoStudentsState from '@/components/school/NoStudentsState';
import Pill from '@/components/ui/Pill';
import RoundButton from '@/components/ui/RoundButton';
import { useClassGrades } from '@/hooks/use-grades';
import { useCurrentYear } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { downloadClassOverview } from '@/src/services/exportsApi';
import { joinDetails } from '@/src/utils/text';
import Page from '../../shell/page';
import ManagedClassPage, { type ManagedClassProps } from '../managed-class-page';
import { useFinalPeriod } from './use-final-period';

function ClassResults({ classGrades }: { classGrades: ClassGrades }): ReactNode {
    const { t } = useI18n();
    const rows = buildClassOverview(classGrades);
    if (rows.length === 0) return <NoStudentsState />;
    const failingCount = rows.filter((row) => row.failingSubjectNames.length > 0).length;
    return (
        <>
            <Row wrap>
                <Pill label={t('common.studentCount', { count: rows.length })} />
                {failingCount > 0 ? (
                    <Pill
                        tone="danger"
                        icon="alert-circle"
                        label={t('classBook.overview.failingCount', { count: failingCount })}
                    />
                ) : (
                    <Pill tone="success" icon="check" label={t('classBook.overview.noneFailing')} />
                )}
            </Row>
            <OverviewMatrix
                rows={rows}
                onOpenStudent={(studentId) => openScreen('StudentRecordBook', { studentId })}
            />
        </>
    );
}

function OverviewPage({ classId, schoolClass, classPicker }: ManagedClassProps): ReactNode {
    const { t } = useI18n();
    const { period, periodControl } = useFinalPeriod(useCurrentYear().data);
    const params = { classId, period: getFinalPeriod(period) };
    // The first period shown depends on the year, which the grades must not wait for.
    const termQuery = useClassGrades({ classId, period: 'term1' });
    const yearQuery = useClassGrades({ classId, period: 'year' });
    const query = params.period === 'year' ? yearQuery : termQuery;
    const title = t('classBook.links.overview');
    const fileName = [title, schoolClass?.name, t(`common.periods.${period}`)].join(' ');
    return (
        <Page
            wide
            scroll={false}
            title={title}
            eyebrow={joinDetails(schoolClass?.name, schoolClass?.classTeacherName)}
            action={
                <RoundButton
                    icon="tray-arrow-down"
                    label={t('classBook.overview.download')}
                    onPress={() => downloadClassOverview(params, fileName)}
                />
            }
            toolbar={
                <Row>
                    {classPicker}
                    <Column grow>{periodControl}</Column>
                </Row>
            }
        >
            <QueryView query={query}>
                {(classGrades) => <ClassResults classGrades={classGrades} />}
            </QueryView>
        </Page>
    );
}

export default function ClassOverviewScreen(): ReactNode {
    const { t } = useI18n();
    return (
        <ManagedClassPage title={t('classBook.links.overview')}>
            {(props) => <OverviewPage {...props} />}
        </ManagedClassPage>
    );
}

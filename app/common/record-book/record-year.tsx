import { isFamilyMembership } from '@zvono/contract';
import type { ReactNode } from 'react';
import Page from '@/app/shell/page';
import QueryView from '@/components/layout/QueryView';
import YearRecordsView from '@/components/record-book/YearRecordsView';
import EmptyState from '@/components/ui/EmptyState';
import { useStudentRecordBook } from '@/hooks/use-record-book';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams } from '@/src/navigation/navigate';

export default function RecordYearScreen(): ReactNode {
    const { t } = useI18n();
    const membership = useMembership();
    const isFamily = isFamilyMembership(membership);
    const { yearId, studentId = '' } = useScreenParams<'RecordYear'>();
    const query = useStudentRecordBook(isFamily ? membership.studentId : studentId);
    const years = query.data?.years ?? [];
    // After a switch to a child at another school, `yearId` matches none of the years.
    const year = years.find((candidate) => candidate.yearId === yearId) ?? years.at(0);
    return (
        <Page
            title={year?.label ?? t('common.schoolYear')}
            eyebrow={isFamily ? undefined : query.data?.fullName}
        >
            <QueryView query={query}>
                {() =>
                    year?.records ? (
                        <YearRecordsView records={year.records} isInProgress={year.isInProgress} />
                    ) : (
                        <EmptyState
                            icon="lock-outline"
                            title={t('recordBook.restricted')}
                            message={t('recordBook.restrictedHint')}
                        />
                    )
                }
            </QueryView>
        </Page>
    );
}

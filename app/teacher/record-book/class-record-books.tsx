import { formatSurnameFirst, sumAbsenceTotals, type RecordYear } from '@zvono/contract';
import type { ReactNode } from 'react';
import Page from '@/app/shell/page';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import YearResultRow from '@/components/record-book/YearResultRow';
import NoStudentsState from '@/components/school/NoStudentsState';
import Avatar from '@/components/ui/Avatar';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Section from '@/components/ui/Section';
import SplitListCard from '@/components/ui/SplitListCard';
import { useClassRecordBooks } from '@/hooks/use-record-book';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { downloadClassRecordBooks } from '@/src/services/recordBookApi';
import { useIsOffline } from '@/src/utils/useIsOffline';
import ManagedClassPage, { type ManagedClassProps } from '../managed-class-page';

function ClassRecordBooks({ classId, schoolClass, classPicker }: ManagedClassProps): ReactNode {
    const { t } = useI18n();
    const isOffline = useIsOffline();
    const query = useClassRecordBooks(classId);

    function formatAbsenceCount({ records }: RecordYear): string | undefined {
        if (!records) return undefined;
        return t('recordBook.absenceCount', { count: sumAbsenceTotals(records.absences) });
    }

    const title = t('recordBook.classTitle');
    const printButton = (
        <Button
            icon="printer-outline"
            label={t('recordBook.printClass')}
            disabled={isOffline || !schoolClass || !query.data?.length}
            onPress={() => downloadClassRecordBooks(classId, `${title} - ${schoolClass?.name}`)}
        />
    );
    return (
        <Page
            wide
            title={title}
            eyebrow={schoolClass?.name}
            toolbar={classPicker ? <Row>{classPicker}</Row> : null}
            footer={printButton}
        >
            <QueryView query={query} empty={<NoStudentsState />}>
                {(books) => (
                    <>
                        <Banner
                            tone="gold"
                            icon="printer-outline"
                            message={t('recordBook.printClassHint')}
                        />
                        <Section title={t('common.studentCount', { count: books.length })}>
                            <SplitListCard initialRowCount={8}>
                                {books.map((book) => (
                                    <YearResultRow
                                        key={book.studentId}
                                        leading={<Avatar name={book.fullName} />}
                                        title={formatSurnameFirst(book)}
                                        subtitle={formatAbsenceCount(book.years[0])}
                                        year={book.years[0]}
                                        onPress={() =>
                                            openScreen('StudentRecordBook', {
                                                studentId: book.studentId,
                                            })
                                        }
                                    />
                                ))}
                            </SplitListCard>
                        </Section>
                    </>
                )}
            </QueryView>
        </Page>
    );
}

export default function ClassRecordBooksScreen(): ReactNode {
    const { t } = useI18n();
    return (
        <ManagedClassPage title={t('recordBook.classTitle')}>
            {(props) => <ClassRecordBooks {...props} />}
        </ManagedClassPage>
    );
}

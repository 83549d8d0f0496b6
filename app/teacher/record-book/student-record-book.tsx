import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '@/app/shell/page';
import QueryView from '@/components/layout/QueryView';
import { useStudentRecordBook } from '@/hooks/use-record-book';
import { openScreen, useScreenParams } from '@/src/navigation/navigate';
import RecordBookView from '../../common/record-book/record-book-view';

export default function StudentRecordBookScreen(): ReactNode {
    const { t } = useTranslation();
    const { studentId } = useScreenParams<'StudentRecordBook'>();
    const query = useStudentRecordBook(studentId);
    return (
        <Page title={t('recordBook.title')}>
            <QueryView query={query}>
                {(book) => (
                    <RecordBookView
                        book={book}
                        onOpenYear={(yearId) => openScreen('RecordYear', { yearId, studentId })}
                    />
                )}
            </QueryView>
        </Page>
    );
}

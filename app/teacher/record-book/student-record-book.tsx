import type { ReactNode } from 'react';
import Page from '@/app/shell/page';
import QueryView from '@/components/layout/QueryView';
import { useStudentRecordBook } from '@/hooks/use-record-book';
import { useI18n } from '@/src/i18n/context';
import { openScreen, useScreenParams } from '@/src/navigation/navigate';
import RecordBookView from '../../common/record-book/record-book-view';

export default function StudentRecordBookScreen(): ReactNode {
    const { t } = useI18n();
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

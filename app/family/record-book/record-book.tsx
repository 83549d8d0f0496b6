import type { RecordBook } from '@zvono/contract';
import type { ReactNode } from 'react';
import Page from '@/app/shell/page';
import QueryView from '@/components/layout/QueryView';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useRecordBook } from '@/hooks/use-record-book';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import RecordBookView from '../../common/record-book/record-book-view';

function ReportMistakeButton({
    book: { studentId, classTeacherId },
}: {
    book: RecordBook;
}): ReactNode {
    const { t } = useI18n();
    if (!classTeacherId) return <Banner tone="neutral" message={t('recordBook.noClassTeacher')} />;
    const messageParams = {
        studentId,
        staffId: classTeacherId,
        subject: t('recordBook.mistakeSubject'),
    };
    return (
        <Button
            variant="text"
            icon="message-alert-outline"
            label={t('recordBook.reportMistake')}
            onPress={() => openScreen('NewMessage', messageParams)}
        />
    );
}

export default function RecordBookScreen(): ReactNode {
    const { t } = useI18n();
    const query = useRecordBook();
    return (
        <Page title={t('recordBook.title')}>
            <QueryView query={query}>
                {(book) => (
                    <>
                        <RecordBookView
                            book={book}
                            onOpenYear={(yearId) => openScreen('RecordYear', { yearId })}
                        />
                        <ReportMistakeButton book={book} />
                    </>
                )}
            </QueryView>
        </Page>
    );
}

import {
    getReadShare,
    listReaders,
    type ReadingItem,
    type ReadingMark,
    type Student,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import CardGrid from '@/components/layout/CardGrid';
import QueryView from '@/components/layout/QueryView';
import ReadersSheet from '@/components/reading/ReadersSheet';
import ReadingItemCard from '@/components/reading/ReadingItemCard';
import ReadingProgressCard from '@/components/reading/ReadingProgressCard';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { useSubjectBook } from '@/hooks/use-grades';
import { useReadingItems, useReadingMarks } from '@/hooks/use-reading';
import { useStudents } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams } from '@/src/navigation/navigate';
import { combineQueries } from '@/src/utils/queryState';
import { joinDetails } from '@/src/utils/text';
import Page from '../../shell/page';
import ReadingItemForm from './reading-item-form';

type ListProps = {
    items: ReadingItem[];
    marks: ReadingMark[];
    roster: Student[];
    /** Undefined for a caller who can only read. */
    onEdit?: (item: ReadingItem) => void;
};

function SubjectItems({ items, marks, roster, onEdit }: ListProps): ReactNode {
    const { t } = useI18n();
    const [selectedId, setSelectedId] = useState<string | null>(null);
    if (items.length === 0) {
        const message = t(onEdit ? 'reading.teacherEmptyHint' : 'reading.emptyHint');
        return <EmptyState icon="bookshelf" title={t('reading.empty')} message={message} />;
    }

    const rows = items.map((item) => ({ item, readers: listReaders(roster, marks, item.id) }));
    const selected = rows.find(({ item }) => item.id === selectedId);
    const progress = {
        readCount: rows.flatMap(({ readers }) => readers).length,
        totalCount: items.length * roster.length,
    };
    return (
        <>
            <ReadingProgressCard
                label={t('reading.read')}
                figure={`${Math.round(getReadShare(progress) * 100)}%`}
                caption={joinDetails(
                    t('reading.titleCount', { count: items.length }),
                    t('common.studentCount', { count: roster.length }),
                )}
                progress={progress}
            />
            <CardGrid>
                {rows.map(({ item, readers }) => (
                    <ReadingItemCard
                        key={item.id}
                        item={item}
                        progress={{ readCount: readers.length, totalCount: roster.length }}
                        onShowReaders={() => setSelectedId(item.id)}
                        onEdit={onEdit && (() => onEdit(item))}
                    />
                ))}
            </CardGrid>
            {selected ? (
                <ReadersSheet {...selected} roster={roster} onClose={() => setSelectedId(null)} />
            ) : null}
        </>
    );
}

export default function SubjectReadingScreen(): ReactNode {
    const { t } = useI18n();
    const { subjectId } = useScreenParams<'SubjectReading'>();
    const query = combineQueries({
        book: useSubjectBook(subjectId),
        items: useReadingItems(subjectId),
        marks: useReadingMarks(subjectId),
        roster: useStudents({ subjectId }),
    });
    const [editor, setEditor] = useState<{ item?: ReadingItem } | null>(null);
    const { subject, canGrade: canEdit } = query.data?.book ?? {};
    return (
        <Page
            wide
            title={t('reading.title')}
            eyebrow={subject && joinDetails(subject.className, subject.name)}
            footer={
                canEdit ? (
                    <Button icon="plus" label={t('reading.add')} onPress={() => setEditor({})} />
                ) : null
            }
        >
            <QueryView query={query}>
                {({ items, marks, roster }) => (
                    <SubjectItems
                        items={items}
                        marks={marks}
                        roster={roster}
                        onEdit={canEdit ? (item) => setEditor({ item }) : undefined}
                    />
                )}
            </QueryView>
            {editor ? (
                <ReadingItemForm
                    subjectId={subjectId}
                    item={editor.item}
                    onClose={() => setEditor(null)}
                />
            ) : null}
        </Page>
    );
}

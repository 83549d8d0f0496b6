import {
    getReadShare,
    listReaders,
    type ReadingItem,
    type ReadingMark,
    type Student,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import QueryView from '@/components/layout/QueryView';
import ReadersSheet from '@/components/reading/ReadersSheet';
import ReadingItemCard from '@/components/reading/ReadingItemCard';
import ReadingProgressCard from '@/components/reading/ReadingProgressCard';
import EmptyState from '@/components/ui/EmptyState';
import { useReadingItems, useReadingMarks } from '@/hooks/use-reading';
import { useStudents, useSubjects } from '@/hooks/use-school';
import { useActiveStaff } from '@/hooks/use-session';
import { useScreenParams } from '@/src/navigation/navigate';
import { combineQueries } from '@/src/utils/queryState';
import { joinDetails } from '@/src/utils/text';
import Page from '../../shell/page';
import ReadingItemButton from './reading-item-button';

type ListProps = {
    items: ReadingItem[];
    marks: ReadingMark[];
    roster: Student[];
    canEdit: boolean;
};

function SubjectItems({ items, marks, roster, canEdit }: ListProps): ReactNode {
    const { t } = useTranslation();
    const [selectedId, setSelectedId] = useState<string | null>(null);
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
            {rows.map(({ item, readers }) => (
                <ReadingItemCard
                    key={item.id}
                    item={item}
                    progress={{ readCount: readers.length, totalCount: roster.length }}
                    onPress={() => setSelectedId(item.id)}
                />
            ))}
            {selected ? (
                <ReadersSheet
                    {...selected}
                    roster={roster}
                    footer={
                        canEdit ? (
                            <ReadingItemButton
                                subjectId={selected.item.subjectId}
                                item={selected.item}
                            />
                        ) : null
                    }
                    onClose={() => setSelectedId(null)}
                />
            ) : null}
        </>
    );
}

export default function SubjectReadingScreen(): ReactNode {
    const { t } = useTranslation();
    const { subjectId } = useScreenParams<'SubjectReading'>();
    const { role, staffId, schoolId } = useActiveStaff();
    const subject = useSubjects({ schoolId }).data?.find(({ id }) => id === subjectId);
    const query = combineQueries({
        items: useReadingItems(subjectId),
        marks: useReadingMarks(subjectId),
        roster: useStudents({ subjectId }),
    });
    const canEdit = role === 'admin' || subject?.teacherId === staffId;
    return (
        <Page
            title={t('reading.title')}
            eyebrow={subject && joinDetails(subject.className, subject.name)}
            footer={canEdit ? <ReadingItemButton subjectId={subjectId} /> : null}
        >
            <QueryView query={query}>
                {(data) =>
                    data.items.length > 0 ? (
                        <SubjectItems {...data} canEdit={canEdit} />
                    ) : (
                        <EmptyState
                            icon="bookshelf"
                            title={t('reading.empty')}
                            message={t(canEdit ? 'reading.teacherEmptyHint' : 'reading.emptyHint')}
                        />
                    )
                }
            </QueryView>
        </Page>
    );
}

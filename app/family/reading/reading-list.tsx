import { getReadingProgress, groupBy, type StudentReadingItem } from '@zvono/contract';
import type { ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import ReadingProgressCard from '@/components/reading/ReadingProgressCard';
import ReadingRow from '@/components/reading/ReadingRow';
import ReadingSubjectHeader from '@/components/reading/ReadingSubjectHeader';
import AppText from '@/components/ui/AppText';
import EmptyState from '@/components/ui/EmptyState';
import ListCard from '@/components/ui/ListCard';
import { useReadingList, useSetReadingMark } from '@/hooks/use-reading';
import { useActiveStudent } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { useProgressiveList } from '@/src/utils/useProgressiveList';
import Page from '../../shell/page';

function ReadingItems({ items }: { items: StudentReadingItem[] }): ReactNode {
    const { t } = useI18n();
    const isStudent = useActiveStudent().role === 'student';
    const setReadingMark = useSetReadingMark();
    const progress = getReadingProgress(items);
    const unreadMandatoryCount = items.filter((item) => item.mandatory && !item.read).length;
    const shownSubjects = useProgressiveList([...groupBy(items, (item) => item.subjectName)], 2);
    return (
        <>
            <ReadingProgressCard
                label={t('reading.read')}
                figure={t('reading.fraction', progress)}
                caption={
                    unreadMandatoryCount > 0
                        ? t('reading.mandatoryLeft', { count: unreadMandatoryCount })
                        : t('reading.mandatoryDone')
                }
                progress={progress}
            />
            {shownSubjects.map(([subjectName, subjectItems]) => (
                <ListCard key={subjectName}>
                    <ReadingSubjectHeader
                        subjectName={subjectName}
                        progress={getReadingProgress(subjectItems)}
                    />
                    {subjectItems.map((item) => (
                        <ReadingRow
                            key={item.id}
                            item={item}
                            onToggle={
                                isStudent ? () => setReadingMark(item.id, !item.read) : undefined
                            }
                        />
                    ))}
                </ListCard>
            ))}
            {isStudent ? null : (
                <AppText variant="caption" color="muted" align="center">
                    {t('reading.parentHint')}
                </AppText>
            )}
        </>
    );
}

export default function ReadingListScreen(): ReactNode {
    const { t } = useI18n();
    const query = useReadingList();
    const empty = (
        <EmptyState icon="bookshelf" title={t('reading.empty')} message={t('reading.emptyHint')} />
    );
    return (
        <Page title={t('reading.title')}>
            <QueryView query={query} empty={empty}>
                {(items) => <ReadingItems items={items} />}
            </QueryView>
        </Page>
    );
}
